import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AdminListScreen } from '@/components/admin/AdminListScreen';
import { StudySearch } from '@/components/study/StudySearch';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useStudyItems } from '@/hooks/study/useStudyItems';
import { describeFile } from '@/utils/studyItems';

export default function StudyItemsScreen(): ReactNode {
  return (
    <AdminListScreen
      title="Study material"
      createLabel="Add a PDF"
      createHref="/admin/study-items/edit"
    >
      <StudySearch
        query={useStudyItems()}
        renderItem={(item) => (
          <ListRow
            title={item.title}
            caption={describeFile(item)}
            onPress={() => router.push(`/admin/study-items/edit?itemId=${item.id}`)}
          >
            {item.enrolledOnlyCourseId !== null && <Badge label="Enrolled only" />}
          </ListRow>
        )}
      />
    </AdminListScreen>
  );
}
