import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusLabel } from '@/constants/theme';
import { Badge } from './Badge';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MessageRowProps {
  timestamp: string;
  title: string;
  body: string;
  icon: LucideIcon;
  label: string;
  badge?: StatusLabel;
  readState?: 'read' | 'unread';
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'gap-1.5 border border-border bg-surface p-4';

export function MessageRow({
  timestamp,
  title,
  body,
  icon,
  label,
  badge,
  readState,
  onPress,
}: MessageRowProps): ReactNode {
  const content = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption">{timestamp}</Text>
        {badge && <Badge {...badge} />}
      </View>
      <View className="flex-row items-center gap-2">
        {readState === 'unread' && (
          <View
            role="img"
            aria-label="Unread"
            className="h-2 w-2 rounded-full bg-accentForeground"
          />
        )}
        <Text
          variant="rowTitle"
          color={readState === 'read' ? 'textSecondary' : 'text'}
          className="flex-1"
        >
          {title}
        </Text>
      </View>
      <Text variant="bodySmall">{body}</Text>
      <View className="mt-1 flex-row items-center gap-1.5">
        <Glyph icon={icon} size={14} color="emphasis" />
        <Text variant="badge" color="textSecondary" className="flex-1">
          {label}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
