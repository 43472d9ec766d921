import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { DeletePostButton } from '@/components/news/DeletePostButton';
import { PostArticle } from '@/components/news/PostArticle';
import { QueryView } from '@/components/query/QueryView';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { POST_STATUS_LABELS } from '@/constants/newsLabels';
import { usePost } from '@/hooks/news/usePosts';

export default function ManagedPostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  return (
    <FlowScreen
      overline="Admin"
      title="Post"
      action={query.data && <Badge {...POST_STATUS_LABELS[query.data.status]} />}
    >
      <QueryView query={query}>
        {(post) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <PostArticle post={post} />
              <DeletePostButton postId={postId} />
            </ScrollBody>
            <Footer>
              <Button
                label="Edit post"
                onPress={() => router.push(`/admin/posts/${postId}/edit`)}
              />
            </Footer>
          </>
        )}
      </QueryView>
    </FlowScreen>
  );
}
