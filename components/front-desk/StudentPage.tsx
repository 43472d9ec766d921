import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { StudentRecord } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { StudentCertificates } from './StudentCertificates';
import { StudentDocuments } from './StudentDocuments';
import { StudentEnrolments } from './StudentEnrolments';
import { StudentHeader } from './StudentHeader';
import { StudentPayments } from './StudentPayments';

const SECTION_LABELS = {
  enrolments: 'Enrolments',
  payments: 'Payments',
  documents: 'Documents',
  certificates: 'Certificates',
};

interface StudentPageProps {
  record: StudentRecord;
  onRefresh: () => Promise<unknown>;
}

export function StudentPage({ record, onRefresh }: StudentPageProps): ReactNode {
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('enrolments');
  const header = (
    <>
      <StudentHeader student={record.student} />
      <UnderlineTabs options={toOptions(SECTION_LABELS)} value={section} onChange={setSection} />
    </>
  );
  return (
    <ScrollBody header={header} onRefresh={onRefresh}>
      <View className="gap-2">
        {section === 'enrolments' && <StudentEnrolments record={record} />}
        {section === 'payments' && <StudentPayments record={record} />}
        {section === 'documents' && <StudentDocuments record={record} />}
        {section === 'certificates' && <StudentCertificates record={record} />}
      </View>
    </ScrollBody>
  );
}
