import { router, Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRole } from '@/hooks/account/useCurrentUser';
import type { Role } from '@/services/api/generated';
import { FlowScreen } from './FlowScreen';
import { STACK_OPTIONS } from './stackOptions';

interface AccessProps {
  /** Any signed-in user when left out. */
  roles?: Role[];
}

function useHasAccess(roles: Role[] | undefined): boolean {
  const role = useRole();
  return role !== undefined && (roles?.includes(role) ?? true);
}

function AccessPrompt(): ReactNode {
  if (useRole()) {
    return (
      <EmptyState
        icon={Lock}
        title="For institute staff"
        description="Your account does not have access to this screen."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <EmptyState
      icon={UserRound}
      title="Sign in to continue"
      description="Book courses, study, sit tests and keep your certificates in one place."
      action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
    />
  );
}

/** Guards part of a screen. */
export function AccessGate({ roles, children }: PropsWithChildren<AccessProps>): ReactNode {
  return useHasAccess(roles) ? children : <AccessPrompt />;
}

function GuardedScreen({ roles, children }: PropsWithChildren<AccessProps>): ReactNode {
  if (useHasAccess(roles)) {
    return children;
  }
  return (
    <FlowScreen overline="Fairlead" title="Your account">
      <AccessPrompt />
    </FlowScreen>
  );
}

/** Guards each screen of a route directory in place, so that sign-in returns to that screen. */
export function GuardedStack({ roles }: AccessProps): ReactNode {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ children }) => <GuardedScreen roles={roles}>{children}</GuardedScreen>}
    />
  );
}
