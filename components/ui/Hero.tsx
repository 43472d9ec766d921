import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { Text } from './Text';

const SHIP_PATH = [
  'M8 76h26l6 8h172v12l-8 14H34z',
  'M52 84V60h104v24M52 72h104M78 84V48h52v36M104 48v36',
  'M168 84V40h22v44M163 40h32v-9h-32zM179 31V14M173 20h12M173 51h12M173 61h12M196 84V54h10l2 30',
  'M24 76V56',
  'M0 122q10-7 20 0t20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0',
].join('');

/** A full-bleed navy band over a line drawing of a container ship. */
export function Hero({ overline, title }: { overline: string; title: string }): ReactNode {
  return (
    <View className="min-h-40 justify-end gap-1 overflow-hidden border-b-4 border-accent bg-brand px-5 py-6">
      <View aria-hidden className="absolute -right-1 bottom-2 opacity-20">
        <Svg width={154} height={91} viewBox="0 0 220 130">
          <Path
            d={SHIP_PATH}
            fill="none"
            stroke={usePalette().brandTextSecondary}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text variant="displaySmall" color="brandText" role="heading">
        {title}
      </Text>
    </View>
  );
}
