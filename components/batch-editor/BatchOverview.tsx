import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Award from 'lucide-react-native/icons/award';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { SeatsBadge } from '@/components/catalogue/SeatsBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CounterStrip } from '@/components/ui/CounterStrip';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { ShortcutGrid, type Shortcut } from '@/components/ui/ShortcutGrid';
import type { ManagedBatch } from '@/services/api/generated';
import { formatTime } from '@/utils/dates';
import { formatNumber, formatRupees } from '@/utils/money';
import { BatchActionButton } from './BatchActionButton';

function buildShortcuts({ id, courseId, isEditable }: ManagedBatch): Shortcut[] {
  const editShortcut = { icon: Pencil, label: 'Edit', href: `/admin/batches/${id}/edit` };
  return [
    { icon: Users, label: 'Roster', href: `/admin/batches/${id}/roster` },
    ...(isEditable ? [editShortcut] : []),
    { icon: ClipboardList, label: 'Tests', href: `/faculty/batches/${id}` },
    { icon: Award, label: 'Certificates', href: `/admin/certificates/${id}` },
    {
      icon: Megaphone,
      label: 'Send a message',
      href: { pathname: '/admin/broadcasts/new', params: { courseId, batchId: id } },
    },
    { icon: Copy, label: 'Duplicate to new dates', href: `/admin/batches/${id}/duplicate` },
  ];
}

export function BatchOverview({ batch }: { batch: ManagedBatch }): ReactNode {
  return (
    <>
      <BatchSummaryRow batch={batch}>
        <SeatsBadge batch={batch} />
      </BatchSummaryRow>
      {!batch.isCourseActive && (
        <Notice tone="warning" message="This course is hidden, so students cannot book it." />
      )}
      <CounterStrip
        counters={[
          { icon: Users, label: 'Booked', value: formatNumber(batch.seatsTaken) },
          { icon: Timer, label: 'Held', value: formatNumber(batch.seatsHeld) },
          { icon: Armchair, label: 'Free', value: formatNumber(batch.seatsLeft) },
        ]}
      />
      <ShortcutGrid shortcuts={buildShortcuts(batch)} />
      <Card>
        <DetailRow
          icon={IndianRupee}
          label="Fee"
          value={`${formatRupees(batch.fee)} (minimum ${formatRupees(batch.minPayment)})`}
        />
        <DetailRow
          icon={GraduationCap}
          label="Faculty"
          value={batch.faculty.map(({ fullName }) => fullName).join('\n') || 'Not assigned'}
        />
        <DetailRow
          icon={Clock}
          label="Reporting time"
          value={batch.reportingTime && formatTime(batch.reportingTime)}
        />
        <DetailRow icon={MapPin} label="Venue" value={batch.venue} />
        <DetailRow icon={Info} label="Joining instructions" value={batch.joiningInstructions} />
      </Card>
      {batch.isEditable && (
        <View className="gap-2">
          {batch.allowedActions.map((action) => (
            <BatchActionButton key={action} batchId={batch.id} action={action} />
          ))}
          <Button
            label="Cancel batch"
            variant="destructive"
            onPress={() => router.push(`/admin/batches/${batch.id}/cancel`)}
          />
        </View>
      )}
    </>
  );
}
