import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { useRoleHolders } from '@/hooks/admin/useAdmin';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RoleHolder } from '@/services/api/generated';
import { formatContacts } from '@/utils/contacts';
import { RoleSheet } from './RoleSheet';
import { ROLE_LABELS } from './roleText';

export function StaffList(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedUser, setSelectedUser] = useState<RoleHolder>();
  const query = useRoleHolders(useDebouncedValue(searchText));
  return (
    <>
      <View className="gap-2 px-4 pb-1 pt-4">
        <SearchInput label="Name, email or mobile" value={searchText} onChange={setSearchText} />
        <Text variant="caption">To add a colleague, ask them to sign up, then find them here.</Text>
      </View>
      <QueryList
        query={query}
        getKey={(user) => user.id}
        renderItem={(user) => (
          <ListRow
            title={user.fullName}
            caption={formatContacts(user)}
            onPress={() => setSelectedUser(user)}
          >
            <Badge
              label={ROLE_LABELS[user.role]}
              tone={user.role === 'student' ? 'neutral' : 'info'}
            />
          </ListRow>
        )}
        empty={{
          icon: Users,
          title: 'Nobody found',
          description:
            'Try part of the name, or the whole email or mobile number that they sign in with.',
        }}
      />
      {selectedUser && <RoleSheet user={selectedUser} onClose={() => setSelectedUser(undefined)} />}
    </>
  );
}
