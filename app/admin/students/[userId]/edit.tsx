import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StudentForm } from '@/components/front-desk/StudentForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useStudentRecord } from '@/hooks/front-desk/useStudents';

export default function EditStudentScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useStudentRecord(userId);
  return (
    <FlowScreen overline="Front desk" title="Edit details">
      <FreshQueryView query={query}>
        {(record) => <StudentForm student={record.student} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
