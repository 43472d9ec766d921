import type { ReactNode } from 'react';
import { ContactButtons } from '@/components/institute/ContactButtons';
import { UpcomingBatches } from '@/components/home/UpcomingBatches';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { TabScreen } from '@/components/navigation/TabScreen';
import { QueryFallback, StaleDataStrip } from '@/components/query/QueryView';
import { Emblem } from '@/components/ui/Emblem';
import { Hero } from '@/components/ui/Hero';
import { useHome } from '@/hooks/home/useHome';

export default function HomeScreen(): ReactNode {
  const query = useHome();
  return (
    <TabScreen title="Fairlead" leading={<Emblem size={36} />}>
      <StaleDataStrip query={query} />
      <ScrollBody
        onRefresh={query.refetch}
        header={<Hero overline="STCW and competency" title={'Ready for your\nnext ship'} />}
      >
        <ContactButtons />
        {query.data ? (
          <UpcomingBatches batches={query.data.upcomingBatches} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </TabScreen>
  );
}
