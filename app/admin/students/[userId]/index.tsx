import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { StudentPage } from '@/components/front-desk/StudentPage';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { IconButton } from '@/components/ui/IconButton';
import { useStudentRecord } from '@/hooks/front-desk/useStudents';

export default function StudentScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useStudentRecord(userId);
  return (
    <FlowScreen
      overline="Front desk"
      title="Student"
      action={
        <>
          <IconButton
            icon={RotateCcwClock}
            label="History"
            onPress={() => router.push(`/admin/students/${userId}/history`)}
          />
          <IconButton
            icon={Pencil}
            label="Edit details"
            onPress={() => router.push(`/admin/students/${userId}/edit`)}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(record) => <StudentPage record={record} onRefresh={query.refetch} />}
      </QueryView>
    </FlowScreen>
  );
}
