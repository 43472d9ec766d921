import type { ReactNode } from 'react';
import { GuardedStack } from '@/components/navigation/AccessGate';

export default function AdminLayout(): ReactNode {
  return <GuardedStack roles={['admin']} />;
}
