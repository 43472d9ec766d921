import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSharing } from '@/hooks/useSharing';
import type { Student } from '@/services/api/generated';
import { getWhatsAppUrl } from '@/utils/contacts';
import { formatDate } from '@/utils/dates';
import { listIdentityLines } from './studentIdentity';

export function StudentHeader({ student }: { student: Student }): ReactNode {
  const { id, isMember, memberUntil } = student;
  return (
    <View className="gap-3 p-4 pb-2">
      <FeatureCard
        icon={UserRound}
        overline={isMember && memberUntil ? `Member until ${formatDate(memberUntil)}` : 'Student'}
      >
        <Text variant="title" color="brandText">
          {student.fullName}
        </Text>
        <Text variant="bodySmall" color="brandTextSecondary" selectable>
          {listIdentityLines(student).join('\n')}
        </Text>
        {student.mobile !== null && <CallButtons mobile={student.mobile} />}
      </FeatureCard>
      {!student.isErased && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Book a seat"
            isCompact
            className="grow"
            onPress={() => router.push(`/admin/students/${id}/book`)}
          />
          <Button
            label="Record payment"
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => router.push(`/admin/students/${id}/payment`)}
          />
        </View>
      )}
    </View>
  );
}

function CallButtons({ mobile }: { mobile: string }): ReactNode {
  const { openUrl } = useSharing();
  const links = [
    { label: 'WhatsApp', icon: MessageCircle, url: getWhatsAppUrl(mobile) },
    { label: 'Call', icon: Phone, url: `tel:${mobile}` },
  ];
  return (
    <View className="-my-2 flex-row flex-wrap gap-x-6">
      {links.map(({ label, icon, url }) => (
        <Touchable
          key={label}
          className="min-h-11 flex-row items-center gap-2"
          onPress={() => void openUrl(url)}
        >
          <Glyph icon={icon} size={18} color="accent" />
          <Text variant="label" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
