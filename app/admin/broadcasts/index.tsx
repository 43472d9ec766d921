import type { ReactNode } from 'react';
import { AdminListScreen } from '@/components/admin/AdminListScreen';
import { BroadcastList } from '@/components/broadcasts/BroadcastList';

export default function BroadcastsScreen(): ReactNode {
  return (
    <AdminListScreen
      title="Broadcasts"
      createLabel="New broadcast"
      createHref="/admin/broadcasts/new"
    >
      <BroadcastList />
    </AdminListScreen>
  );
}
