import type { ReactNode } from 'react';
import { CourseForm } from '@/components/course-editor/CourseForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function NewCourseScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="New course">
      <CourseForm />
    </FlowScreen>
  );
}
