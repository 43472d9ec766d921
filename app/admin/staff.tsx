import type { ReactNode } from 'react';
import { StaffList } from '@/components/admin/StaffList';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function StaffScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Staff">
      <StaffList />
    </FlowScreen>
  );
}
