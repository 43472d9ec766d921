import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { NewsList } from '@/components/news/NewsList';

export default function NewsScreen(): ReactNode {
  return (
    <FlowScreen overline="Institute" title="News">
      <NewsList />
    </FlowScreen>
  );
}
