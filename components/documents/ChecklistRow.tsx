import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { DOCUMENT_STATUS_LABELS } from '@/constants/documentLabels';
import type { ChecklistItem, ChecklistStatus } from '@/services/api/generated';

const STATUS_ICONS: Record<ChecklistStatus, LucideIcon> = {
  missing: FileUp,
  pending: FileClock,
  approved: FileCheck,
  rejected: FileX,
  expired: CalendarX,
};

export function ChecklistRow({ item }: { item: ChecklistItem }): ReactNode {
  return (
    <View>
      <ListRow
        leading={<IconTile icon={STATUS_ICONS[item.status]} />}
        title={item.label}
        onPress={() => router.push({ pathname: '/documents/[type]', params: { type: item.type } })}
      >
        <Badge {...DOCUMENT_STATUS_LABELS[item.status]} />
      </ListRow>
      <ErrorNotice error={item.rejectReason} />
    </View>
  );
}
