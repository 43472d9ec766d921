import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { HasTabBarContext } from './bottomPadding';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function TabScreen({ title, leading, action, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row flex-wrap content-center items-center gap-3 py-2 pl-4 pr-3">
        {leading}
        <Text variant="headline" role="heading" className="grow">
          {title}
        </Text>
        {action}
      </View>
      <HasTabBarContext value>{children}</HasTabBarContext>
    </View>
  );
}
