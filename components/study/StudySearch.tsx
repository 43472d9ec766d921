import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import type { QueryState } from '@/components/query/QueryView';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import type { StudyItem } from '@/services/api/generated';
import { searchStudyItems } from '@/utils/studyItems';

export const NO_STUDY_ITEMS: EmptyStateProps = {
  icon: BookOpen,
  title: 'No study material yet',
  description: 'Notes and question papers appear here when the office adds them.',
};

const NO_MATCHES: EmptyStateProps = {
  icon: Search,
  title: 'Nothing matches',
  description: 'Try another title, topic or subject.',
};

interface StudySearchProps extends PropsWithChildren {
  query: QueryState<StudyItem[]>;
  renderItem: (item: StudyItem) => ReactNode;
}

/** A search box over its matches. While the box is empty, `children` replace the list if given. */
export function StudySearch({ query, renderItem, children }: StudySearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  return (
    <>
      <View className="px-4 py-2">
        <SearchInput label="Search notes and papers" value={searchText} onChange={setSearchText} />
      </View>
      {children && !isSearching ? (
        children
      ) : (
        <QueryList
          query={query}
          items={query.data && searchStudyItems(query.data, searchText)}
          getKey={(item) => item.id}
          getSectionTitle={(item) => `${item.subject} · ${item.topic}`}
          renderItem={renderItem}
          empty={isSearching ? NO_MATCHES : NO_STUDY_ITEMS}
        />
      )}
    </>
  );
}
