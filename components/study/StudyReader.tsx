import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { PdfScreen } from '@/components/files/PdfScreen';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { RemovedRecord } from '@/components/query/RemovedRecord';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecordOpening, useSavedItem } from '@/hooks/study/useSavedItems';
import { useStudyItems } from '@/hooks/study/useStudyItems';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StudyItem } from '@/services/api/generated';
import { describeLock } from '@/utils/studyItems';

export function StudyReader({ itemId }: { itemId: string }): ReactNode {
  const query = useStudyItems();
  const savedItem = useSavedItem(itemId);
  const isOnline = useIsOnline();
  const item = query.data ? query.data.find(({ id }) => id === itemId) : savedItem;

  if (item && !item.isLocked) {
    // Offline, the saved copy stands in for a replacement that has not been downloaded yet.
    return <StudyPdf item={isOnline ? item : (savedItem ?? item)} />;
  }
  return (
    <FlowScreen overline="Learn" title={item?.title ?? 'Study material'}>
      <QueryView query={query}>
        {() => (item ? <LockedItem item={item} /> : <RemovedRecord />)}
      </QueryView>
    </FlowScreen>
  );
}

function StudyPdf({ item }: { item: StudyItem }): ReactNode {
  return (
    <PdfScreen
      overline={item.topic}
      title={item.title}
      file={{ path: item.pdfPath, fileName: `${item.title}.pdf`, isImmutable: true }}
      canShare={item.enrolledOnlyCourseId === null}
      onOpen={useRecordOpening(item)}
    />
  );
}

function LockedItem({ item }: { item: StudyItem }): ReactNode {
  return (
    <EmptyState
      icon={Lock}
      title="Enrolled only"
      description={describeLock(item)}
      action={{
        label: 'View course',
        onPress: () => router.push(`/courses/${item.enrolledOnlyCourseId}`),
      }}
    />
  );
}
