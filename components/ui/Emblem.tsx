import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function Emblem({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require('@/assets/emblem.png')}
      alt=""
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
