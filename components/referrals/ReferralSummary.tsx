import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSharing } from '@/hooks/useSharing';
import type { User } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

export function ReferralSummary({ user }: { user: User }): ReactNode {
  const { copyText, shareText } = useSharing();
  const invitation = `I book my STCW courses on the Fairlead app. Sign up with my referral code ${user.referralCode}.`;
  return (
    <View className="gap-4 p-4 pb-2">
      <FeatureCard overline="Your referral code" icon={Gift}>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="display" color="brandText" selectable className="tracking-[2px]">
            {user.referralCode}
          </Text>
          <IconButton
            icon={Copy}
            label="Copy code"
            color="brandText"
            onPress={() => void copyText(user.referralCode)}
          />
        </View>
        <Text variant="bodySmall" color="brandTextSecondary">
          You earn 100 coins when a friend signs up with this code and pays for a first course in
          full.
        </Text>
        <Button label="Share code" icon={Share2} onPress={() => void shareText(invitation)} />
      </FeatureCard>
      <ListRow
        leading={<IconTile icon={Coins} isAccent />}
        overline="Coin balance"
        title={formatCount(user.coinBalance, 'coin')}
        caption="Each takes ₹1 off a course fee. They do not expire."
      />
    </View>
  );
}
