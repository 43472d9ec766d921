import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';

/** For colours that are passed as props. Views use the same tokens as class names. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}

export function useHardShadow(offsetY: 2 | 4 | 6): { boxShadow: string } {
  return { boxShadow: `0px ${offsetY}px 0px ${usePalette().shadow}` };
}
