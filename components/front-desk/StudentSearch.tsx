import { router } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchInput } from '@/components/ui/SearchInput';
import { useStudentSearch } from '@/hooks/front-desk/useStudents';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { listIdentityLines } from './studentIdentity';

const PROMPT = {
  icon: UserSearch,
  description:
    'Search by name, or by a whole mobile number, email address, INDoS number or receipt number.',
};

export function StudentSearch(): ReactNode {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = useStudentSearch(search);
  const action = {
    label: 'Add a walk-in',
    onPress: () => router.push({ pathname: '/admin/students/new', params: { search } }),
  };
  return (
    <>
      <View className="px-4 pt-4">
        <SearchInput label="Search students" value={text} onChange={setText} />
      </View>
      {search === '' ? (
        <EmptyState {...PROMPT} title="Find a student" action={action} />
      ) : (
        <QueryList
          query={query}
          getKey={(student) => student.id}
          renderItem={(student) => (
            <ListRow
              title={student.fullName}
              caption={listIdentityLines(student).join('\n')}
              onPress={() => router.push(`/admin/students/${student.id}`)}
            />
          )}
          empty={{ ...PROMPT, title: 'No one matches', action }}
        />
      )}
    </>
  );
}
