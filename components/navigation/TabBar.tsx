import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Presentation from 'lucide-react-native/icons/presentation';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRole } from '@/hooks/account/useCurrentUser';
import { useHardShadow } from '@/hooks/usePalette';
import type { Role } from '@/services/api/generated';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './bottomPadding';

interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
  role?: Role;
}

const TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'courses', label: 'Courses', icon: ShipWheel },
  { routeName: 'learn', label: 'Learn', icon: BookOpen },
  { routeName: 'profile', label: 'Profile', icon: UserRound },
  { routeName: 'faculty', label: 'Faculty', icon: Presentation, role: 'faculty' },
  { routeName: 'admin', label: 'Admin', icon: Briefcase, role: 'admin' },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const role = useRole();
  const tabs = TABS.filter((tab) => !tab.role || tab.role === role);
  // Five tabs leave no room at 360 dp for a label beside its icon.
  const selectedClassName =
    tabs.length < 5 ? 'flex-[1.45] flex-row gap-1.5 bg-emphasis' : 'flex-[1.2] bg-emphasis';

  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border-2 border-primary bg-surface p-1.5"
      style={[{ bottom: useTabBarOffset(), height: TAB_BAR_HEIGHT }, useHardShadow(4)]}
    >
      {tabs.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'emphasisText' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            // The label cannot grow, so iOS magnifies it on a long press, as in its own tab bars.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(routeName)}
            className={twMerge(
              'flex-1 items-center justify-center gap-0.5 rounded-full',
              isSelected && selectedClassName,
            )}
          >
            <Glyph icon={icon} color={color} />
            <Text
              variant="badge"
              color={color}
              maxFontSizeMultiplier={1}
              className="tracking-[0px]"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
