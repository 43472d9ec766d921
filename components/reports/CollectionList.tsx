import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useCollectionReport } from '@/hooks/reports/useReports';
import type { CollectionLine, CollectionReport } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';

const SECTION_TITLES: Record<CollectionLine['kind'], string> = {
  receipt: 'Receipts',
  refund: 'Refunds paid',
  void: 'Voided, not counted',
};

export function CollectionList({ date }: { date: string }): ReactNode {
  const query = useCollectionReport(date);
  const report = query.data;
  return (
    <QueryList
      query={{ ...query, data: report?.lines }}
      header={report && <CollectionTotals report={report} />}
      getKey={(line) => line.id}
      getSectionTitle={(line) => SECTION_TITLES[line.kind]}
      renderItem={(line) => (
        <ListRow
          title={line.studentName}
          caption={`${line.receiptNo} · ${line.methodLabel}`}
          trailing={<Text variant="rowTitle">{formatRupees(line.amount)}</Text>}
          className="py-3"
          onPress={() => router.push(`/admin/students/${line.userId}`)}
        />
      )}
      empty={{
        icon: Wallet,
        title: 'No money moved on this day',
        description: 'Choose another day above.',
      }}
    />
  );
}

function CollectionTotals({ report }: { report: CollectionReport }): ReactNode {
  return (
    <View className="gap-4 px-4 pt-2">
      <FeatureCard overline="Collected" icon={Wallet}>
        <Text variant="displaySmall" color="brandText">
          {formatRupees(report.collected)}
        </Text>
        <Text variant="bodySmall" color="brandTextSecondary">
          {formatRupees(report.refunded)} refunded · {formatRupees(report.voided)} voided
        </Text>
      </FeatureCard>
      <Subtotals title="By method" subtotals={report.byMethod} />
      <Subtotals title="By staff member" subtotals={report.byStaff} />
    </View>
  );
}

function Subtotals({
  title,
  subtotals,
}: {
  title: string;
  subtotals: CollectionReport['byMethod'];
}): ReactNode {
  if (subtotals.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card className="gap-2 p-4">
        {subtotals.map(({ label, amount }) => (
          <ValueRow key={label} label={label} value={formatRupees(amount)} />
        ))}
      </Card>
    </Section>
  );
}
