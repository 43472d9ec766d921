import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { getErrorMessage } from '@/services/errors';
import { Glyph } from './Glyph';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
}

export function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row items-center gap-3 p-3"
      style={{ backgroundColor: usePalette()[background] }}
    >
      <Glyph icon={icon} color={foreground} />
      <Text variant="bodySmall" color={foreground} className="flex-1">
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Shows a caught error or a form's `submitError`, and nothing when there is none. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  if (!error) {
    return null;
  }
  return (
    <Notice tone="error" message={typeof error === 'string' ? error : getErrorMessage(error)} />
  );
}
