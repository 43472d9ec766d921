import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PostSummary } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

export function OfferBanner({ offer }: { offer: PostSummary }): ReactNode {
  const overline = offer.offerEndDate
    ? `Offer · until ${formatDate(offer.offerEndDate, 'd MMM')}`
    : 'Offer';
  return (
    <Touchable onPress={() => router.push(`/news/${offer.id}`)}>
      <FeatureCard icon={Tag} overline={overline}>
        <Text variant="title" color="brandText">
          {offer.title}
        </Text>
        <Text variant="bodySmall" color="brandTextSecondary">
          {offer.summary}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="label" color="accent">
            View offer
          </Text>
          <Glyph icon={ArrowRight} size={16} color="accent" />
        </View>
      </FeatureCard>
    </Touchable>
  );
}
