import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const MAX_SHOWN_COUNT = 99;

export function InboxButton({ unreadCount }: { unreadCount: number }): ReactNode {
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => router.push('/notifications')}
      className="h-11 w-11 items-center justify-center"
    >
      <Glyph icon={Bell} size={24} />
      {unreadCount > 0 && (
        <Text
          variant="badge"
          color="errorText"
          maxFontSizeMultiplier={1.2}
          className="absolute right-0 top-0 min-w-[18px] bg-error px-1 py-0.5 text-center"
        >
          {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
        </Text>
      )}
    </Touchable>
  );
}
