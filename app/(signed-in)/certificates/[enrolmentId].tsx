import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PdfScreen } from '@/components/files/PdfScreen';

export default function CertificateScreen(): ReactNode {
  const { enrolmentId, courseCode = 'Course' } = useLocalSearchParams<{
    enrolmentId: string;
    courseCode?: string;
  }>();
  const file = {
    path: `/certificates/${encodeURIComponent(enrolmentId)}/pdf`,
    fileName: `${courseCode}-certificate.pdf`,
  };
  return <PdfScreen overline="Certificate" title={courseCode} file={file} />;
}
