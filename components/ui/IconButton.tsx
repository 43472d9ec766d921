import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorToken } from '@/constants/theme';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <Glyph icon={icon} size={24} color={color} />
    </Touchable>
  );
}
