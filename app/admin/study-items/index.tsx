import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { StudySearch } from '@/components/study/StudySearch';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { useStudyItems } from '@/hooks/study/useStudyItems';
import { describeFile } from '@/utils/studyItems';

export default function StudyItemsScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Study material">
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
      <Footer>
        <Button
          label="Add a PDF"
          icon={Plus}
          onPress={() => router.push('/admin/study-items/edit')}
        />
      </Footer>
    </FlowScreen>
  );
}
