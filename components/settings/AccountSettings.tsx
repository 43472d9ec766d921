import type { ReactNode } from 'react';
import { DeletionSettings } from '@/components/privacy/DeletionSettings';
import { PrivacyRows } from '@/components/privacy/PrivacyRows';
import { AccountRows } from '@/components/profile/AccountRows';
import { QueryFallback } from '@/components/query/QueryView';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useCapabilities } from '@/hooks/useInstitute';
import { SignOutButton } from './SignOutButton';

export function AccountSettings(): ReactNode {
  const query = useCurrentUser();
  const { sms } = useCapabilities();
  const user = query.data;
  return (
    <>
      {user ? <AccountRows user={user} canSendSms={sms} /> : <QueryFallback query={query} />}
      <PrivacyRows />
      <SignOutButton />
      {user && <DeletionSettings requestedAt={user.deletionRequestedAt} />}
    </>
  );
}
