import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { AdminListScreen } from '@/components/admin/AdminListScreen';
import { PostRow } from '@/components/news/PostRow';
import { QueryList } from '@/components/query/QueryList';
import { POST_STATUS_LABELS } from '@/constants/newsLabels';
import { useManagedPosts } from '@/hooks/news/usePosts';

export default function ManagedPostsScreen(): ReactNode {
  const query = useManagedPosts();
  return (
    <AdminListScreen title="News and offers" createLabel="New post" createHref="/admin/posts/new">
      <QueryList
        query={query}
        getKey={(post) => post.id}
        renderItem={(post) => (
          <PostRow
            post={post}
            href={`/admin/posts/${post.id}`}
            badge={POST_STATUS_LABELS[post.status]}
          />
        )}
        empty={{
          icon: Newspaper,
          title: 'No posts yet',
          description: 'Write news, a blog post or an offer.',
        }}
      />
    </AdminListScreen>
  );
}
