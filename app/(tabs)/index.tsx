import type { ReactNode } from 'react';
import { HomeFeed } from '@/components/home/HomeFeed';
import { HomeShortcuts } from '@/components/home/HomeShortcuts';
import { InboxButton } from '@/components/home/InboxButton';
import { ContactButtons } from '@/components/institute/ContactButtons';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { TabScreen } from '@/components/navigation/TabScreen';
import { QueryFallback, StaleDataStrip } from '@/components/query/QueryView';
import { Emblem } from '@/components/ui/Emblem';
import { Hero } from '@/components/ui/Hero';
import { useHome } from '@/hooks/home/useHome';

export default function HomeScreen(): ReactNode {
  const query = useHome();
  return (
    <TabScreen
      title="Fairlead"
      leading={<Emblem size={36} />}
      action={<InboxButton unreadCount={query.data?.unreadCount ?? 0} />}
    >
      <StaleDataStrip query={query} />
      <ScrollBody
        onRefresh={query.refetch}
        header={<Hero overline="STCW and competency" title={'Ready for your\nnext ship'} />}
      >
        <ContactButtons />
        {query.data ? <HomeFeed home={query.data} /> : <QueryFallback query={query} />}
        <HomeShortcuts />
      </ScrollBody>
    </TabScreen>
  );
}
