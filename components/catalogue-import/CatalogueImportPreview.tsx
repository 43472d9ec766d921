import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CounterStrip } from '@/components/ui/CounterStrip';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { StatusLabel } from '@/constants/theme';
import type { CatalogueImportResult } from '@/services/api/generated';
import { formatNumber } from '@/utils/money';
import { formatCount } from '@/utils/text';

type RowAction = CatalogueImportResult['rows'][number]['action'];

interface PreviewRow {
  rowNumber: number;
  badge: StatusLabel;
  title: string;
  detail?: string;
}

const ACTION_BADGES: Record<RowAction, StatusLabel & { icon: LucideIcon }> = {
  create: { label: 'New', tone: 'success', icon: Plus },
  update: { label: 'Changed', tone: 'info', icon: Pencil },
  skip: { label: 'Already there', tone: 'neutral', icon: Equal },
};

/** While there are errors, only they are listed. */
function buildRows({ rows, errors }: CatalogueImportResult): PreviewRow[] {
  return errors.length > 0
    ? errors.map(({ rowNumber, message }) => ({
        rowNumber,
        title: message,
        badge: { label: 'Error', tone: 'error' },
      }))
    : rows.map((row) => ({ ...row, badge: ACTION_BADGES[row.action] }));
}

export function CatalogueImportPreview({
  fileName,
  preview,
}: {
  fileName: string;
  preview: CatalogueImportResult;
}): ReactNode {
  const counters = Object.entries(ACTION_BADGES).map(([action, { icon, label }]) => ({
    icon,
    label,
    value: formatNumber(preview.rows.filter((row) => row.action === action).length),
  }));
  return (
    <FlashList
      data={buildRows(preview)}
      keyExtractor={(row) => String(row.rowNumber)}
      tabIndex={0}
      contentContainerStyle={{ padding: 16 }}
      ListHeaderComponent={
        <View className="gap-3 pb-4">
          <Text variant="rowTitle">{fileName}</Text>
          {preview.errors.length > 0 ? (
            <Notice
              tone="error"
              message={`Nothing was imported. Correct ${formatCount(preview.errors.length, 'row')} and choose the file again.`}
            />
          ) : (
            <CounterStrip counters={counters} />
          )}
        </View>
      }
      renderItem={({ item: row }) => (
        <ListRow
          overline={`Row ${row.rowNumber}`}
          title={row.title}
          caption={row.detail}
          className="mb-2"
        >
          <Badge label={row.badge.label} tone={row.badge.tone} />
        </ListRow>
      )}
    />
  );
}
