import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StudentForm } from '@/components/front-desk/StudentForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function NewStudentScreen(): ReactNode {
  const { search } = useLocalSearchParams<{ search?: string }>();
  return (
    <FlowScreen overline="Front desk" title="New student">
      <StudentForm search={search} />
    </FlowScreen>
  );
}
