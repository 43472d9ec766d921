import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ActionCard } from '@/components/home/ActionCard';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { StaleDataStrip } from '@/components/query/QueryView';
import { CounterStrip } from '@/components/ui/CounterStrip';

import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ShortcutGrid, type Shortcut } from '@/components/ui/ShortcutGrid';
import { useAdminHome } from '@/hooks/admin/useAdmin';
import { OFFLINE_MESSAGE } from '@/services/errors';
import { formatInstant } from '@/utils/dates';
import { formatNumber } from '@/utils/money';

const SHORTCUT_GROUPS: Record<string, Shortcut[]> = {
  Students: [
    { icon: ConciergeBell, label: 'Front desk', href: '/admin/students' },
    { icon: CalendarDays, label: 'Batches', href: '/admin/batches' },
    { icon: Award, label: 'Certificates', href: '/admin/certificates' },
    { icon: ChartColumn, label: 'Reports', href: '/admin/reports' },
  ],
  'Catalogue and content': [
    { icon: ShipWheel, label: 'Courses', href: '/admin/courses' },
    { icon: FileSpreadsheet, label: 'Import', href: '/admin/import' },
    { icon: Newspaper, label: 'News and offers', href: '/admin/posts' },
    { icon: Megaphone, label: 'Broadcasts', href: '/admin/broadcasts' },
    { icon: BookOpen, label: 'Study material', href: '/admin/study-items' },
    { icon: Trophy, label: 'Olympiads', href: '/admin/olympiads' },
  ],
  Settings: [
    { icon: Building, label: 'Institute', href: '/admin/institute' },
    { icon: Users, label: 'Staff', href: '/admin/staff' },
    { icon: BadgePercent, label: 'Membership plan', href: '/admin/membership-plan' },
    { icon: CalendarX, label: 'Cancellation policy', href: '/admin/cancellation-policy' },
    { icon: ScrollText, label: 'Audit log', href: '/admin/audit' },
  ],
};

const QUEUES = [
  { field: 'documentCount', icon: FileCheck, label: 'Documents', href: '/admin/documents' },
  { field: 'refundCount', icon: Undo2, label: 'Refunds', href: '/admin/refunds' },
  {
    field: 'deletionRequestCount',
    icon: UserRoundX,
    label: 'Deletion requests',
    href: '/admin/deletions',
  },
  {
    field: 'overdueBalanceCount',
    icon: ClockAlert,
    label: 'Overdue balances',
    href: '/admin/reports/balances',
  },
] as const;

export function AdminDashboard(): ReactNode {
  const query = useAdminHome();
  const counters = QUEUES.map(({ field, icon, label, href }) => ({
    icon,
    label,
    value: query.data ? formatNumber(query.data[field]) : '–',
    onPress: () => router.push(href),
  }));
  return (
    <>
      <StaleDataStrip query={query} />
      <ScrollBody onRefresh={query.refetch}>
        {!query.data && <ErrorNotice error={query.isPaused ? OFFLINE_MESSAGE : query.error} />}
        <ActionCard title="Get ready for bookings" items={query.data?.setupItems ?? []} />
        <Section title="Waiting for you">
          <CounterStrip
            counters={counters}
            footer={query.data ? `Updated ${formatInstant(query.dataUpdatedAt)}` : 'Not loaded yet'}
          />
        </Section>
        {Object.entries(SHORTCUT_GROUPS).map(([title, shortcuts]) => (
          <Section key={title} title={title}>
            <ShortcutGrid shortcuts={shortcuts} />
          </Section>
        ))}
      </ScrollBody>
    </>
  );
}
