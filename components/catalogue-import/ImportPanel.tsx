import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useCatalogueImport } from '@/hooks/admin/useCatalogueImport';
import type { CatalogueImportKind } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/text';
import { CatalogueImportPreview } from './CatalogueImportPreview';

const INSTRUCTIONS: Record<CatalogueImportKind, string> = {
  courses:
    'One row for each course, with the columns Code, Name, Category and Duration days. A code that you already have updates that course.',
  batches:
    'One row for each batch, with the columns Course code, Start date, End date, Fee and Seats. Write dates day first: 05/03/2027 is 5 March.',
};

export function ImportPanel({ kind }: { kind: CatalogueImportKind }): ReactNode {
  const { fileName, preview, isBusy, error, chooseFile, saveRows } = useCatalogueImport(
    kind,
    () => {
      showToast('Import saved');
      router.dismissTo(kind === 'courses' ? '/admin/courses' : '/admin/batches');
    },
  );
  const changeCount =
    preview?.errors.length === 0 ? preview.rows.filter((row) => row.action !== 'skip').length : 0;
  const chooseLabel = fileName ? 'Choose another file' : 'Choose a file';

  return (
    <>
      {preview && fileName ? (
        <CatalogueImportPreview fileName={fileName} preview={preview} />
      ) : (
        <ScrollBody>
          <Card rule="top">
            <IconTile icon={FileSpreadsheet} />
            <Text variant="cardTitle" role="heading">
              Import {kind} from .xlsx or CSV
            </Text>
            <Text color="textSecondary">{INSTRUCTIONS[kind]}</Text>
            <Text color="textSecondary">You see a preview before anything is saved.</Text>
            <SpreadsheetButton
              label="Get the template"
              path={`/admin/imports/${kind}/template`}
              baseName={`${kind}-template`}
            />
          </Card>
        </ScrollBody>
      )}
      <Footer>
        {changeCount > 0 ? (
          <>
            <OnlineButton
              label={`Import ${formatCount(changeCount, 'row')}`}
              busyLabel="Importing"
              isBusy={isBusy}
              error={error}
              onPress={saveRows}
            />
            <Button
              label={chooseLabel}
              variant="plain"
              isCompact
              isDisabled={isBusy}
              onPress={chooseFile}
            />
          </>
        ) : (
          <OnlineButton
            label={chooseLabel}
            busyLabel="Reading"
            isBusy={isBusy}
            error={error}
            onPress={chooseFile}
          />
        )}
      </Footer>
    </>
  );
}
