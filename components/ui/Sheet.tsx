import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="min-h-6 flex-1"
          />
          <View className="shrink border-t-4 border-accent bg-background">
            <View className="flex-row items-center py-3 pl-6 pr-3">
              <Text variant="headline" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-6" style={{ paddingBottom: insets.bottom + 24 }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
