import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AuditEventRow } from '@/components/admin/AuditEventRow';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryList } from '@/components/query/QueryList';
import { Chips } from '@/components/ui/Chips';
import { useAuditEvents } from '@/hooks/admin/useAdmin';
import type { StudentRecord } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { StudentEnrolments, StudentPayments } from './StudentBookings';
import { StudentHeader } from './StudentHeader';
import { StudentCertificates, StudentDocuments } from './StudentPapers';

const SECTION_LABELS = {
  enrolments: 'Enrolments',
  payments: 'Payments',
  documents: 'Documents',
  certificates: 'Certificates',
  history: 'History',
};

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
  if (section === 'history') {
    return <StudentHistory userId={record.student.id} header={header} />;
  }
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

function StudentHistory({ userId, header }: { userId: string; header: ReactElement }): ReactNode {
  return (
    <QueryList
      query={useAuditEvents({ subjectUserId: userId })}
      header={header}
      getKey={(event) => event.id}
      getSectionTitle={() => 'History'}
      renderItem={(event) => <AuditEventRow event={event} />}
      empty={{
        icon: ScrollText,
        title: 'No history yet',
        description: 'Payments and changes to this account appear here.',
      }}
    />
  );
}
