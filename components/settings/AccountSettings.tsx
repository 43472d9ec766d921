import type { ReactNode } from 'react';
import { SignOutButton } from './SignOutButton';

export function AccountSettings(): ReactNode {
  return <SignOutButton />;
}
