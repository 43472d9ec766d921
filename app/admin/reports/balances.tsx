import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useBalances } from '@/hooks/reports/useReports';
import { formatContact } from '@/utils/contacts';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

export default function BalancesReportScreen(): ReactNode {
  return (
    <FlowScreen
      overline="Reports"
      title="Balances due"
      action={
        <SpreadsheetButton
          label="Export"
          path="/admin/reports/balances/export"
          baseName="balances"
        />
      }
    >
      <QueryList
        query={useBalances()}
        getKey={(line) => line.enrolmentId}
        getSectionTitle={(line) => `${formatDate(line.startDate)} · ${line.courseCode}`}
        renderItem={(line) => (
          <ListRow
            title={line.studentName}
            caption={formatContact(line.mobile ?? '')}
            trailing={<Text variant="rowTitle">{formatRupees(line.balance)}</Text>}
            className="py-3"
            onPress={() => router.push(`/admin/students/${line.userId}`)}
          >
            {line.isOverdue && <Badge label="Overdue" tone="error" />}
          </ListRow>
        )}
        empty={{
          icon: HandCoins,
          title: 'No balances due',
          description: 'Every confirmed seat is paid in full.',
        }}
      />
    </FlowScreen>
  );
}
