import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { User } from '@/services/api/generated';
import { formatContact } from '@/utils/contacts';
import { formatDate } from '@/utils/dates';
import { getInitials } from '@/utils/text';

export function ProfileBand({ user }: { user: User }): ReactNode {
  return (
    <View>
      <View className="h-14 border-b-4 border-accent bg-brand" />
      <View className="-mt-10 gap-3 px-4 pb-3">
        <View className="flex-row items-end justify-between">
          <View className="h-20 w-20 items-center justify-center rounded-full border-4 border-background bg-accent">
            <Text variant="headline" color="accentText">
              {getInitials(user.fullName)}
            </Text>
          </View>
          <Button
            label="Edit profile"
            variant="plain"
            isCompact
            className="-mb-1 px-0"
            onPress={() => router.push('/settings/profile')}
          />
        </View>
        <View className="gap-1">
          <Text variant="headline">{user.fullName}</Text>
          <Text variant="bodySmall">
            {user.indosNo
              ? `INDoS ${user.indosNo}`
              : formatContact(user.email ?? user.mobile ?? '')}
          </Text>
          {user.isMember && user.memberUntil !== null && (
            <Badge label={`Member until ${formatDate(user.memberUntil)}`} tone="info" />
          )}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Membership"
            icon={BadgePercent}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => router.push('/membership')}
          />
          <Button
            label="Refer & earn"
            icon={Coins}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => router.push('/referrals')}
          />
        </View>
      </View>
    </View>
  );
}
