import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareRemoteFile } from '@/hooks/useRemoteFile';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface SpreadsheetButtonProps {
  label: string;
  /** The API path of an .xlsx file. */
  path: string;
  baseName: string;
}

/** Downloads a workbook and opens the share sheet. */
export function SpreadsheetButton({ label, path, baseName }: SpreadsheetButtonProps): ReactNode {
  const share = useShareRemoteFile();
  return (
    <Button
      label={label}
      icon={Download}
      variant="secondary"
      isCompact
      isBusy={share.isPending}
      isDisabled={!useIsOnline()}
      onPress={() => share.mutate({ path, fileName: `${baseName}.xlsx`, mimeType: XLSX_MIME_TYPE })}
    />
  );
}
