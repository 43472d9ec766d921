import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { PostArticle } from '@/components/news/PostArticle';
import { QueryView } from '@/components/query/QueryView';
import { usePost } from '@/hooks/news/usePosts';

export default function PostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  return (
    <FlowScreen overline="Institute" title="News">
      <QueryView query={query}>
        {(post) => (
          <ScrollBody onRefresh={query.refetch}>
            <PostArticle post={post} />
          </ScrollBody>
        )}
      </QueryView>
    </FlowScreen>
  );
}
