import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OfficeBookingForm } from '@/components/front-desk/OfficeBookingForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { useStudentRecord } from '@/hooks/front-desk/useStudents';

export default function OfficeBookingScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { data: record } = useStudentRecord(userId);
  return (
    <FlowScreen overline={record?.student.fullName ?? 'Front desk'} title="Office booking">
      <OfficeBookingForm userId={userId} />
    </FlowScreen>
  );
}
