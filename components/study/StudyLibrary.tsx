import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { TestShortcuts } from '@/components/assessments/TestShortcuts';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryFallback, StaleDataStrip } from '@/components/query/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { ShortcutGrid } from '@/components/ui/ShortcutGrid';
import { Text } from '@/components/ui/Text';
import { useSavedItems } from '@/hooks/study/useSavedItems';
import { useStudyItems } from '@/hooks/study/useStudyItems';
import type { StudyItem } from '@/services/api/generated';
import { listDistinctValues } from '@/utils/studyItems';
import { StudyItemRow } from './StudyItemRow';
import { NO_STUDY_ITEMS, StudySearch } from './StudySearch';

export function StudyLibrary(): ReactNode {
  const query = useStudyItems();
  const savedItems = useSavedItems(query.data);
  return (
    <StudySearch query={query} renderItem={(item) => <StudyItemRow item={item} />}>
      <StaleDataStrip query={query} />
      <ScrollBody onRefresh={query.refetch}>
        <TestShortcuts />
        <Section title="Subjects">
          {query.data ? <SubjectGrid items={query.data} /> : <QueryFallback query={query} />}
          <Text variant="caption">
            These notes are for revision. They are not DG Shipping’s mandatory e-learning.
          </Text>
        </Section>
        {savedItems.length > 0 && (
          <Section title="Recently opened">
            {savedItems.map((item) => (
              <StudyItemRow key={item.id} item={item} />
            ))}
          </Section>
        )}
      </ScrollBody>
    </StudySearch>
  );
}

function SubjectGrid({ items }: { items: StudyItem[] }): ReactNode {
  if (items.length === 0) {
    return <EmptyState {...NO_STUDY_ITEMS} />;
  }
  return (
    <ShortcutGrid
      shortcuts={listDistinctValues(items, 'subject').map((subject) => ({
        icon: BookOpen,
        label: subject,
        href: { pathname: '/study', params: { subject } },
      }))}
    />
  );
}
