import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CourseForm } from '@/components/course-editor/CourseForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useCourse } from '@/hooks/catalogue/useCourses';

export default function EditCourseScreen(): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const query = useCourse(courseId);
  return (
    <FlowScreen overline="Admin" title="Edit course">
      <FreshQueryView query={query}>{(course) => <CourseForm course={course} />}</FreshQueryView>
    </FlowScreen>
  );
}
