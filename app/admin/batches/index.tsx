import type { ReactNode } from 'react';
import { AdminListScreen } from '@/components/admin/AdminListScreen';
import { ManagedBatchList } from '@/components/batch-editor/ManagedBatchList';

export default function ManagedBatchesScreen(): ReactNode {
  return (
    <AdminListScreen title="Batches" createLabel="New batch" createHref="/admin/batches/new">
      <ManagedBatchList />
    </AdminListScreen>
  );
}
