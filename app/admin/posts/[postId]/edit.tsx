import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { PostForm } from '@/components/news/PostForm';
import { FreshQueryView } from '@/components/query/QueryView';
import { usePost } from '@/hooks/news/usePosts';

export default function EditPostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  return (
    <FlowScreen overline="Admin" title="Edit post">
      <FreshQueryView query={query}>{(post) => <PostForm post={post} />}</FreshQueryView>
    </FlowScreen>
  );
}
