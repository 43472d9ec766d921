import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PassBadge } from '@/components/assessments/PassBadge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { RESULT_STATUS_LABELS } from '@/constants/assessmentLabels';
import type { ResultRow } from '@/services/api/generated';

export function CandidateRow({ row }: { row: ResultRow }): ReactNode {
  return (
    <ListRow
      overline={row.rank === null ? undefined : `Rank ${row.rank}`}
      title={row.fullName}
      className="py-3"
      trailing={row.scorePercent !== null && <Text variant="cardTitle">{row.scorePercent}%</Text>}
    >
      <View className="flex-row flex-wrap gap-2">
        {row.passed === null ? (
          <Badge {...RESULT_STATUS_LABELS[row.status]} />
        ) : (
          <PassBadge passed={row.passed} />
        )}
        {row.isSyncedLate && <Badge label="Synced late" tone="warning" />}
      </View>
    </ListRow>
  );
}
