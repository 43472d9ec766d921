import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSetRole } from '@/hooks/admin/useAdmin';
import type { RoleHolder } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatContacts } from '@/utils/contacts';
import { toOptions } from '@/utils/options';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './roleText';

export function RoleSheet({ user, onClose }: { user: RoleHolder; onClose: () => void }): ReactNode {
  const [role, setRole] = useState(user.role);
  const change = useSetRole(user.id);
  const isOwnAccount = useCurrentUser().data?.id === user.id;

  function reportSaved(): void {
    showToast('Role saved');
    onClose();
  }

  return (
    <Sheet title={user.fullName} onClose={onClose}>
      <Text variant="bodySmall">{formatContacts(user)}</Text>
      <View className="gap-2">
        {toOptions(ROLE_LABELS).map(({ value, label }) => (
          <ChoiceRow
            key={value}
            label={label}
            description={ROLE_DESCRIPTIONS[value]}
            isSelected={value === role}
            onPress={() => setRole(value)}
          />
        ))}
      </View>
      {isOwnAccount && role !== 'admin' && (
        <Notice tone="warning" message="This is your own account. You will lose the Admin tab." />
      )}
      <OnlineButton
        label="Save role"
        busyLabel="Saving"
        isDisabled={role === user.role}
        isBusy={change.isPending}
        error={change.error}
        onPress={() => change.mutate(role, { onSuccess: reportSaved })}
      />
    </Sheet>
  );
}
