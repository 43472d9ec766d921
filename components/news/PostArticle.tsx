import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContactButtons } from '@/components/institute/ContactButtons';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { POST_KIND_LABELS } from '@/constants/newsLabels';
import { getApiUrl } from '@/services/api/client';
import type { Post } from '@/services/api/generated';
import { formatDate, formatInstantDate } from '@/utils/dates';
import { MarkdownText } from './MarkdownText';
import { PostImage } from './PostImage';

export function PostArticle({ post }: { post: Post }): ReactNode {
  const hasEnded = post.status === 'ended';
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <Badge label={POST_KIND_LABELS[post.kind]} tone="info" />
        <Text variant="caption">{formatInstantDate(post.publishedAt)}</Text>
      </View>
      <Text variant="headline" role="heading">
        {post.title}
      </Text>
      <Text color="textSecondary">{post.summary}</Text>
      {post.offerEndDate !== null && (
        <Notice
          tone={hasEnded ? 'warning' : 'info'}
          message={`This offer ${hasEnded ? 'ended' : 'ends'} on ${formatDate(post.offerEndDate)}.`}
        />
      )}
      {post.imagePath !== null && (
        <PostImage uri={getApiUrl(post.imagePath)} description={post.title} />
      )}
      <MarkdownText source={post.body} />
      {post.kind === 'offer' && <ContactButtons />}
    </View>
  );
}
