import Anchor from 'lucide-react-native/icons/anchor';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Coins from 'lucide-react-native/icons/coins';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { ShortcutGrid, type Shortcut } from '@/components/ui/ShortcutGrid';

const SHORTCUTS: Shortcut[] = [
  { icon: Newspaper, label: 'News', href: '/news' },
  { icon: Trophy, label: 'Olympiad', href: '/olympiad' },
  { icon: BadgePercent, label: 'Membership', href: '/membership' },
  { icon: Coins, label: 'Refer & earn', href: '/referrals' },
  { icon: Anchor, label: 'About', href: '/about' },
];

export function HomeShortcuts(): ReactNode {
  return (
    <Section title="Explore">
      <ShortcutGrid shortcuts={SHORTCUTS} />
    </Section>
  );
}
