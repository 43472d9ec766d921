import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  overline?: string;
  caption?: string;
  /** Usually an `IconTile`, a `DateTile` or a `Metric`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  title,
  overline,
  caption,
  leading,
  trailing,
  onPress,
  className,
  children,
}: ListRowProps): ReactNode {
  const rowClassName = twMerge(
    'flex-row items-center gap-4 border border-border bg-surface p-4',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-1">
        {overline ? <Text variant="overline">{overline}</Text> : null}
        <Text variant="rowTitle">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {children}
      </View>
      {trailing ?? (onPress && <Glyph icon={ChevronRight} color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={rowClassName}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClassName}>{content}</View>
  );
}
