import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { FreshQueryView } from '@/components/query/QueryView';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

export default function EditProfileScreen(): ReactNode {
  const query = useCurrentUser();
  return (
    <FlowScreen overline="Account" title="Edit profile">
      <FreshQueryView query={query}>{(user) => <ProfileForm user={user} />}</FreshQueryView>
    </FlowScreen>
  );
}
