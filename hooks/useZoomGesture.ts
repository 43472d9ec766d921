import type { ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

const MAX_SCALE = 6;

interface Size {
  width: number;
  height: number;
}

interface Zoom {
  gesture: SimultaneousGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyScale: (factor: number) => void;
}

/** Pinch and pan for content that is centred in its viewport. Panning stops at its edges. */
export function useZoomGesture(content: Size, viewport: Size): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const setOffset = (x: number, y: number): void => {
    'worklet';
    const maxX = Math.max(0, (content.width * scale.get() - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale.get() - viewport.height) / 2);
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  };

  const multiplyScale = (factor: number): void => {
    'worklet';
    const previousScale = scale.get();
    scale.set(clamp(previousScale * factor, 1, MAX_SCALE));
    const ratio = scale.get() / previousScale;
    setOffset(offsetX.get() * ratio, offsetY.get() * ratio);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => multiplyScale(scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setOffset(offsetX.get() + changeX, offsetY.get() + changeY),
      ),
  );
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  // Off the UI thread, a shared value that was just set still reads as its old value.
  return { gesture, style, multiplyScale: (factor) => scheduleOnUI(multiplyScale, factor) };
}
