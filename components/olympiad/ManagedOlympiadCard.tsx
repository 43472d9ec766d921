import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { OLYMPIAD_PHASE_LABELS } from '@/constants/assessmentLabels';
import type { ManagedOlympiad } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';
import { formatNumber, formatRupees } from '@/utils/money';

export function ManagedOlympiadCard({ olympiad }: { olympiad: ManagedOlympiad }): ReactNode {
  const { id, edition, phase, test, testId } = olympiad;
  const links = [
    { label: 'Edit', href: `/admin/olympiads/edit?olympiadId=${id}` },
    testId
      ? { label: 'Paper', href: `/faculty/tests/${testId}/edit` }
      : { label: 'Write the paper', href: `/faculty/tests/new?olympiadId=${id}` },
    ...(testId ? [{ label: 'Results', href: `/faculty/tests/${testId}/results` }] : []),
  ];
  return (
    <Card rule={!test || phase === 'awaiting_results' ? 'left' : undefined} className="gap-2">
      <Badge {...OLYMPIAD_PHASE_LABELS[phase]} />
      <Text variant="cardTitle" role="heading">
        {edition}
      </Text>
      <ValueRow label="Entrants" value={formatNumber(olympiad.entryCount)} />
      <ValueRow label="Fee" value={olympiad.fee === 0 ? 'Free' : formatRupees(olympiad.fee)} />
      <ValueRow label="Test" value={test ? formatInstantDate(test.opensAt) : 'Not scheduled'} />
      <View className="flex-row flex-wrap gap-2 pt-2">
        {links.map(({ label, href }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`${label}: ${edition}`}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => router.push(href)}
          />
        ))}
      </View>
    </Card>
  );
}
