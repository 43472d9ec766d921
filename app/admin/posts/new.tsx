import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { PostForm } from '@/components/news/PostForm';

export default function NewPostScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="New post">
      <PostForm />
    </FlowScreen>
  );
}
