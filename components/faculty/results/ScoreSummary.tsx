import Award from 'lucide-react-native/icons/award';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CounterStrip } from '@/components/ui/CounterStrip';
import { Text } from '@/components/ui/Text';
import type { TestStatistics } from '@/services/api/generated';
import { formatNumber } from '@/utils/money';
import { formatCount } from '@/utils/text';

const MAX_BAR_HEIGHT = 56;

export function ScoreSummary({ statistics }: { statistics: TestStatistics }): ReactNode {
  const { test, candidateCount, gradedCount, passedCount, averagePercent, histogram } = statistics;
  return (
    <View className="gap-4 px-4 pt-4">
      <CounterStrip
        counters={[
          { icon: Users, value: formatNumber(gradedCount), label: 'Graded' },
          { icon: Award, value: formatNumber(passedCount), label: 'Passed' },
          {
            icon: Target,
            value: averagePercent === null ? '–' : `${Math.round(averagePercent)}%`,
            label: 'Average',
          },
        ]}
        footer={`${formatCount(candidateCount, 'student')} · ${test.resultsPublished ? 'Published' : 'Not published'}`}
      />
      {gradedCount > 0 && <ScoreHistogram bins={histogram} />}
    </View>
  );
}

function ScoreHistogram({ bins }: { bins: TestStatistics['histogram'] }): ReactNode {
  const maxCount = Math.max(...bins.map((bin) => bin.count));
  return (
    <Card className="gap-2 p-4">
      <Text variant="overline" role="heading">
        Students by score (%)
      </Text>
      <View className="flex-row items-end gap-1">
        {bins.map(({ fromPercent, toPercent, count }) => (
          <View
            key={fromPercent}
            accessible
            role="img"
            aria-label={`${fromPercent} to ${toPercent} percent: ${formatCount(count, 'student')}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="label">{formatNumber(count)}</Text>
            <View
              className="min-h-px w-full bg-primary"
              style={{ height: (count / maxCount) * MAX_BAR_HEIGHT }}
            />
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {fromPercent}–{toPercent}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
