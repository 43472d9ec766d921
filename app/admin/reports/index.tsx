import ChartBar from 'lucide-react-native/icons/chart-bar';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { ShortcutGrid, type Shortcut } from '@/components/ui/ShortcutGrid';

const REPORTS: Shortcut[] = [
  { icon: Wallet, label: "Day's collection", href: '/admin/reports/collection' },
  { icon: HandCoins, label: 'Balances due', href: '/admin/reports/balances' },
  { icon: ChartBar, label: 'Monthly collection', href: '/admin/reports/monthly' },
  { icon: Users, label: 'Batch occupancy', href: '/admin/reports/occupancy' },
];

export default function ReportsScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Reports">
      <ScrollBody>
        <ShortcutGrid shortcuts={REPORTS} />
      </ScrollBody>
    </FlowScreen>
  );
}
