import type { ReactNode } from 'react';
import { AdminDashboard } from '@/components/admin/AdminDashboard';
import { AccessGate } from '@/components/navigation/AccessGate';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function AdminScreen(): ReactNode {
  return (
    <TabScreen title="Admin">
      <AccessGate roles={['admin']}>
        <AdminDashboard />
      </AccessGate>
    </TabScreen>
  );
}
