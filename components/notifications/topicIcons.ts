import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Tag from 'lucide-react-native/icons/tag';
import type { NotificationTopic } from '@/services/api/generated';

export const TOPIC_ICONS: Record<NotificationTopic, LucideIcon> = {
  batch: CalendarDays,
  result: ClipboardCheck,
  offer: Tag,
  general: Megaphone,
};
