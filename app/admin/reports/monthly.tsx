import type { ReactNode } from 'react';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryView } from '@/components/query/QueryView';
import { BarRow } from '@/components/reports/BarRow';
import { Card } from '@/components/ui/Card';
import { useMonthlyCollection } from '@/hooks/reports/useReports';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

export default function MonthlyReportScreen(): ReactNode {
  const query = useMonthlyCollection();
  const maxAmount = Math.max(1, ...(query.data ?? []).map((total) => total.amount));
  return (
    <FlowScreen
      overline="Reports"
      title="Monthly collection"
      action={
        <SpreadsheetButton
          label="Export"
          path="/admin/reports/monthly/export"
          baseName="monthly-collection"
        />
      }
    >
      <QueryView query={query}>
        {(totals) => (
          <ScrollBody onRefresh={query.refetch}>
            <Card className="gap-2">
              {totals.map(({ month, amount }) => (
                <BarRow
                  key={month}
                  label={formatDate(month, 'MMMM yyyy')}
                  value={formatRupees(amount)}
                  fraction={amount / maxAmount}
                />
              ))}
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </FlowScreen>
  );
}
