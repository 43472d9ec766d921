import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import type { ActionItem } from '@/services/api/generated';

export function ActionCard({ title, items }: { title: string; items: ActionItem[] }): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 border-l-4 border-accent bg-surfaceMuted p-3">
      <View className="flex-row items-center gap-2">
        <Glyph icon={TriangleAlert} color="accentForeground" />
        <Text variant="cardTitle" role="heading" className="flex-1">
          {title}
        </Text>
        <Text
          variant="label"
          color="errorText"
          className="min-w-6 bg-error px-1.5 py-0.5 text-center"
        >
          {items.length}
        </Text>
      </View>
      {items.map((item) => (
        <Card key={item.id} className="gap-0.5 p-3">
          <Text variant="rowTitle">{item.title}</Text>
          <Text variant="bodySmall">{item.reason}</Text>
          <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
            <Badge {...item.badge} />
            <Button
              label={item.buttonLabel}
              accessibilityLabel={`${item.buttonLabel}: ${item.title}`}
              variant="primary"
              isCompact

              onPress={() => router.push(item.link)}
            />
          </View>
        </Card>
      ))}
    </View>
  );
}
