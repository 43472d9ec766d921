import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { MessageRow } from '@/components/ui/MessageRow';
import { POST_KIND_LABELS } from '@/constants/newsLabels';
import type { StatusLabel } from '@/constants/theme';
import type { PostKind, PostSummary } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';

const KIND_ICONS: Record<PostKind, LucideIcon> = { news: Newspaper, blog: PenLine, offer: Tag };

interface PostRowProps {
  post: PostSummary;
  href?: Href;
  badge?: StatusLabel;
}

export function PostRow({ post, href = `/news/${post.id}`, badge }: PostRowProps): ReactNode {
  return (
    <MessageRow
      timestamp={formatInstantDate(post.publishedAt)}
      title={post.title}
      body={post.summary}
      icon={KIND_ICONS[post.kind]}
      label={POST_KIND_LABELS[post.kind]}
      badge={badge}
      onPress={() => router.push(href)}
    />
  );
}
