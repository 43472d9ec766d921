import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightProvider } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from './goBack';

interface FlowScreenProps extends PropsWithChildren {
  overline: string;
  title: string;
  action?: ReactNode;
}

/** A full screen with a back button and no tab bar. */
export function FlowScreen({ overline, title, action, children }: FlowScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FooterHeightProvider>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-1 border-b border-border py-2 pl-1 pr-3">
          <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
          <View className="flex-1">
            <Text variant="overline" numberOfLines={1}>
              {overline}
            </Text>
            <Text variant="title" role="heading" numberOfLines={2}>
              {title}
            </Text>
          </View>
          {action}
        </View>
        {children}
      </View>
    </FooterHeightProvider>
  );
}
