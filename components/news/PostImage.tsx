import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** Takes the picture's own proportions once they are known, so a poster is never cropped. */
export function PostImage({ uri, description }: { uri: string; description: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={description}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: '100%', aspectRatio, backgroundColor: usePalette().surfaceMuted }}
    />
  );
}
