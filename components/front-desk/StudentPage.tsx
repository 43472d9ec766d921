import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Chips } from '@/components/ui/Chips';
import type { StudentRecord } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { StudentEnrolments, StudentPayments } from './StudentBookings';
import { StudentHeader } from './StudentHeader';

const SECTION_LABELS = { enrolments: 'Enrolments', payments: 'Payments' };

interface StudentPageProps {
  record: StudentRecord;
  onRefresh: () => Promise<unknown>;
}

export function StudentPage({ record, onRefresh }: StudentPageProps): ReactNode {
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('enrolments');
  const header = (
    <View className="gap-2">
      <StudentHeader student={record.student} />
      <Chips options={toOptions(SECTION_LABELS)} value={section} onChange={setSection} />
    </View>
  );
  return (
    <ScrollBody header={header} onRefresh={onRefresh}>
      <View className="gap-2">
        {section === 'enrolments' && <StudentEnrolments record={record} />}
        {section === 'payments' && <StudentPayments record={record} />}
      </View>
    </ScrollBody>
  );
}
