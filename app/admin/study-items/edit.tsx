import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { RemovedRecord } from '@/components/query/RemovedRecord';
import { StudyItemForm } from '@/components/study/StudyItemForm';
import { useStudyItems } from '@/hooks/study/useStudyItems';

export default function EditStudyItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return (
    <FlowScreen overline="Study material" title={itemId ? 'Edit item' : 'New item'}>
      <FreshQueryView query={useStudyItems()}>
        {(items) => {
          const item = items.find(({ id }) => id === itemId);
          return itemId && !item ? (
            <RemovedRecord />
          ) : (
            <StudyItemForm item={item} allItems={items} />
          );
        }}
      </FreshQueryView>
    </FlowScreen>
  );
}
