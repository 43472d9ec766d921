import type { ReactNode } from 'react';
import { GuardedStack } from '@/components/navigation/AccessGate';

export default function SignedInLayout(): ReactNode {
  return <GuardedStack />;
}
