import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        description="Your bookings, payments and saved answers are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}
