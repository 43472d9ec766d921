import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FacultyBatchList } from '@/components/faculty/FacultyBatchList';
import { AccessGate } from '@/components/navigation/AccessGate';
import { TabScreen } from '@/components/navigation/TabScreen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { BatchPeriod } from '@/hooks/faculty/useFacultyBatches';
import { toOptions } from '@/utils/options';

const PERIOD_OPTIONS = toOptions({ current: 'Current and upcoming', past: 'Past' });

export default function FacultyScreen(): ReactNode {
  const [period, setPeriod] = useState<BatchPeriod>('current');
  return (
    <TabScreen title="Your batches">
      <AccessGate roles={['faculty', 'admin']}>
        <UnderlineTabs options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        <FacultyBatchList
          period={period}
          onSelect={(batch) => router.push(`/faculty/batches/${batch.id}`)}
        />
      </AccessGate>
    </TabScreen>
  );
}
