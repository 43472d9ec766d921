import type { ReactNode } from 'react';
import { GuardedStack } from '@/components/navigation/AccessGate';

export default function FacultyLayout(): ReactNode {
  return <GuardedStack roles={['faculty', 'admin']} />;
}
