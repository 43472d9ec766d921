import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import { Chips } from '@/components/ui/Chips';
import { POST_KIND_LABELS } from '@/constants/newsLabels';
import { usePosts } from '@/hooks/news/usePosts';
import type { PostKind } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { PostRow } from './PostRow';

const KIND_OPTIONS = toOptions({ all: 'All', ...POST_KIND_LABELS, offer: 'Offers' });

export function NewsList(): ReactNode {
  const [kind, setKind] = useState<PostKind | 'all'>('all');
  const query = usePosts(kind === 'all' ? undefined : kind);
  return (
    <>
      <View className="pb-1 pt-4">
        <Chips options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </View>
      <QueryList
        query={query}
        getKey={(post) => post.id}
        renderItem={(post) => <PostRow post={post} />}
        empty={{
          icon: Newspaper,
          title: 'Nothing posted yet',
          description: 'The institute’s news, articles and offers appear here.',
        }}
      />
    </>
  );
}
