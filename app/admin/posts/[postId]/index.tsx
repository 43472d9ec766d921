import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DeleteRecordButton } from '@/components/form/DeleteRecordButton';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { PostArticle } from '@/components/news/PostArticle';
import { QueryView } from '@/components/query/QueryView';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { POST_STATUS_LABELS } from '@/constants/newsLabels';
import { useDeletePost, usePost } from '@/hooks/news/usePosts';

export default function ManagedPostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  const deletion = useDeletePost(postId);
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
              <DeleteRecordButton
                recordName="post"
                message="Students will no longer see it. This cannot be undone."
                deletion={deletion}
              />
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
