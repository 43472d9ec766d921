import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, registerOpenModal, useToastStore } from '@/store/toastStore';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** Announces and times every toast, and draws it while no Modal is open. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const hasOpenModal = useToastStore((state) => state.openModalCount > 0);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return hasOpenModal ? null : <Toast />;
}

/** A Modal is a native window above the app, so it draws the toast itself. */
export function ModalToastHost(): ReactNode {
  useEffect(() => registerOpenModal(), []);
  return <Toast />;
}

function Toast(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ top: insets.top + 12, pointerEvents: 'none' }}
    >
      <Animated.View entering={FadeInUp.duration(200)}>
        <View role="status" className="border-l-4 border-accent bg-primary px-4 py-3">
          <Text variant="label" color="primaryText">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
