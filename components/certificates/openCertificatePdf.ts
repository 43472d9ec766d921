import { router } from 'expo-router';
import type { Certificate } from '@/services/api/generated';

export function openCertificatePdf({ enrolmentId, courseCode }: Certificate): void {
  router.push({ pathname: '/certificates/[enrolmentId]', params: { enrolmentId, courseCode } });
}
