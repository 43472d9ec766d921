import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { AccessGate } from '@/components/navigation/AccessGate';
import { TabScreen } from '@/components/navigation/TabScreen';
import { ProfileSections } from '@/components/profile/ProfileSections';
import { IconButton } from '@/components/ui/IconButton';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';

export default function ProfileScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <TabScreen
      title="Profile"
      action={
        isSignedIn && (
          <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
        )
      }
    >
      <AccessGate>
        <ProfileSections />
      </AccessGate>
    </TabScreen>
  );
}
