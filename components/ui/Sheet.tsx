import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

// Between the caret and the keyboard: room for the field's error and the button that follows it.
const KEYBOARD_CLEARANCE = 160;
const HEADER_INDEX = 1;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The scrim scrolls too, so that the keyboard lifts the whole of a short sheet.
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          bounces={false}
          overScrollMode="never"
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[HEADER_INDEX]}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="min-h-6 grow" />
          <View className="border-t-4 border-accent bg-background">
            <View className="flex-row items-center py-3 pl-6 pr-3">
              <Text variant="headline" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
          </View>
          <View className="gap-4 bg-background px-6" style={{ paddingBottom: insets.bottom + 24 }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </Overlay>
  );
}
