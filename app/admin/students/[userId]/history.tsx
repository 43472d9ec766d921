import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { AuditEventRow } from '@/components/admin/AuditEventRow';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { useAuditEvents } from '@/hooks/admin/useAdmin';
import { useStudentRecord } from '@/hooks/front-desk/useStudents';

export default function StudentHistoryScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { data: record } = useStudentRecord(userId);
  return (
    <FlowScreen overline={record?.student.fullName ?? 'Front desk'} title="History">
      <QueryList
        query={useAuditEvents({ subjectUserId: userId })}
        getKey={(event) => event.id}
        renderItem={(event) => <AuditEventRow event={event} />}
        empty={{
          icon: ScrollText,
          title: 'No history yet',
          description: 'Payments and changes to this account appear here.',
        }}
      />
    </FlowScreen>
  );
}
