import { useState, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

const DURATION_MS = 300;
const STAGGER_MS = 50;
const MAX_ANIMATED_INDEX = 9;

interface EntranceProps extends PropsWithChildren {
  /** A row's index, which staggers it. Rows beyond the first screenful appear at once. */
  index?: number;
}

/** Fades and slides content in when it mounts. Reanimated honours the reduced-motion setting. */
export function Entrance({ index = 0, children }: EntranceProps): ReactNode {
  const [animation] = useState(() =>
    index <= MAX_ANIMATED_INDEX
      ? FadeInDown.duration(DURATION_MS).delay(index * STAGGER_MS)
      : undefined,
  );
  return <Animated.View entering={animation}>{children}</Animated.View>;
}
