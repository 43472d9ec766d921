import type { ReactNode } from 'react';
import { Inbox } from '@/components/notifications/Inbox';

export default function NotificationsScreen(): ReactNode {
  return <Inbox />;
}
