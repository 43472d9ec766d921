import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useInstitute } from '@/hooks/useInstitute';
import { useSharing } from '@/hooks/useSharing';
import { getWhatsAppUrl } from '@/utils/contacts';

export function ContactButtons(): ReactNode {
  const { phone, whatsapp } = useInstitute().data ?? {};
  const { openUrl } = useSharing();
  if (!phone && !whatsapp) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {whatsapp ? (
        <Button
          label="WhatsApp"
          icon={MessageCircle}
          variant="primary"
          isCompact
          className="min-w-[45%] grow"
          onPress={() => void openUrl(getWhatsAppUrl(whatsapp))}
        />
      ) : null}
      {phone ? (
        <Button
          label="Call"
          icon={Phone}
          variant="secondary"
          isCompact
          className="min-w-[45%] grow"
          onPress={() => void openUrl(`tel:${phone}`)}
        />
      ) : null}
    </View>
  );
}
