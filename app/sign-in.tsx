import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { SignInSteps } from '@/components/sign-in/SignInSteps';
import { isInAppRoute } from '@/utils/routes';

export default function SignInScreen(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <SignInSteps onSignedIn={() => (isInAppRoute(next) ? router.replace(next) : goBack())} />;
}
