import type { ReactNode } from 'react';
import { AdminListScreen } from '@/components/admin/AdminListScreen';
import { ManagedCourseList } from '@/components/course-editor/ManagedCourseList';

export default function ManagedCoursesScreen(): ReactNode {
  return (
    <AdminListScreen title="Courses" createLabel="New course" createHref="/admin/courses/new">
      <ManagedCourseList />
    </AdminListScreen>
  );
}
