import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundScreen(): ReactNode {
  return (
    <FlowScreen overline="Fairlead" title="Not found">
      <EmptyState
        icon={Compass}
        title="There is nothing at this link"
        description="It may be out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </FlowScreen>
  );
}
