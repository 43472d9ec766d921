import { useIsFocused } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ModalToastHost } from './ToastHost';

const FADE_IN = FadeIn.duration(200);

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

type OverlaysById = Record<string, OverlayProps>;
type SetOverlays = Dispatch<SetStateAction<OverlaysById>>;

const SetNestedOverlaysContext = createContext<SetOverlays | null>(null);

/**
 * Covers the screen with a sheet or dialog. Nested overlays share the outermost one's Modal, because
 * iOS can leave a modal on screen when it is dismissed together with one that it presents.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const setOverlays = useContext(SetNestedOverlaysContext);
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);
  return setOverlays ? (
    <NestedOverlay overlay={props} setOverlays={setOverlays} />
  ) : (
    <ModalOverlay overlay={props} />
  );
}

function ModalOverlay({ overlay }: { overlay: OverlayProps }): ReactNode {
  const [nestedOverlays, setNestedOverlays] = useState<OverlaysById>({});
  const topOverlay = Object.values(nestedOverlays).at(-1) ?? overlay;
  return (
    <Modal
      // A Modal is above every screen, so it would hide one that a push or an ended session opens.
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present a modal while the previous one animates out, so the content fades.
      animationType="none"
      aria-label={topOverlay.label}
      onRequestClose={topOverlay.onClose}
    >
      <SetNestedOverlaysContext value={setNestedOverlays}>
        {Object.entries({ outermost: overlay, ...nestedOverlays }).map(([id, layer]) => (
          <Animated.View
            key={id}
            entering={FADE_IN}
            aria-hidden={layer !== topOverlay}
            onAccessibilityEscape={layer.onClose}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </Animated.View>
        ))}
      </SetNestedOverlaysContext>
      <ModalToastHost />
    </Modal>
  );
}

interface NestedOverlayProps {
  overlay: OverlayProps;
  setOverlays: SetOverlays;
}

function NestedOverlay({ overlay, setOverlays }: NestedOverlayProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: overlay }));
  }, [id, overlay, setOverlays]);
  useLayoutEffect(
    () => () => setOverlays(({ [id]: _closedOverlay, ...openOverlays }) => openOverlays),
    [id, setOverlays],
  );
  return null;
}
