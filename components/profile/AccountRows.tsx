import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { User } from '@/services/api/generated';
import { formatContact } from '@/utils/contacts';

interface ContactRowProps {
  icon: LucideIcon;
  title: string;
  contact: string | null;
  canVerify: boolean;
  onPress: (() => void) | undefined;
}

function ContactRow({ icon, contact, canVerify, ...rowProps }: ContactRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} />}
      caption={contact ? formatContact(contact) : 'Not added'}
    >
      {contact !== null && canVerify && <Badge label="Not verified" tone="warning" />}
    </ListRow>
  );
}

export function AccountRows({ user, canSendSms }: { user: User; canSendSms: boolean }): ReactNode {
  return (
    <Section title="Your details">
      <ListRow
        leading={<IconTile icon={UserRound} />}
        title="Edit profile"
        caption={user.fullName}
        onPress={() => router.push('/settings/profile')}
      />
      <ContactRow
        icon={Mail}
        title="Email address"
        contact={user.email}
        canVerify={!user.isEmailVerified}
        onPress={() => router.push('/settings/email')}
      />
      <ContactRow
        icon={Smartphone}
        title="Mobile number"
        contact={user.mobile}
        canVerify={canSendSms && !user.isMobileVerified}
        onPress={canSendSms ? () => router.push('/settings/mobile') : undefined}
      />
    </Section>
  );
}
