import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import { useStudyItems } from '@/hooks/study/useStudyItems';
import { listDistinctValues } from '@/utils/studyItems';
import { StudyItemRow } from './StudyItemRow';
import { NO_STUDY_ITEMS } from './StudySearch';

const SECTION_TITLES = { note: 'Notes', paper: 'Question papers' };

export function TopicList({ subject }: { subject: string }): ReactNode {
  const query = useStudyItems();
  const items = query.data?.filter((item) => item.subject === subject) ?? [];
  return (
    <QueryList
      query={{ ...query, data: query.data && listDistinctValues(items, 'topic') }}
      getKey={(topic) => topic}
      renderItem={(topic) => (
        <ListRow
          leading={
            <Metric value={items.filter((item) => item.topic === topic).length} unit="item" />
          }
          title={topic}
          onPress={() => router.push({ pathname: '/study', params: { subject, topic } })}
        />
      )}
      empty={NO_STUDY_ITEMS}
    />
  );
}

export function TopicItemList({ subject, topic }: { subject: string; topic: string }): ReactNode {
  const query = useStudyItems();
  const items = query.data
    ?.filter((item) => item.subject === subject && item.topic === topic)
    .sort((first, second) => first.kind.localeCompare(second.kind));
  return (
    <QueryList
      query={query}
      items={items}
      getKey={(item) => item.id}
      getSectionTitle={(item) => SECTION_TITLES[item.kind]}
      renderItem={(item) => <StudyItemRow item={item} />}
      empty={NO_STUDY_ITEMS}
    />
  );
}
