import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof EFFECTS;

export interface Haptics {
  play(effect: HapticEffect): void;
}

export const haptics: Haptics = { play: (effect) => void EFFECTS[effect]() };
