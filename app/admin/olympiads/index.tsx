import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { AdminListScreen } from '@/components/admin/AdminListScreen';
import { ManagedOlympiadCard } from '@/components/olympiad/ManagedOlympiadCard';
import { QueryList } from '@/components/query/QueryList';
import { useManagedOlympiads } from '@/hooks/olympiad/useOlympiads';

export default function OlympiadsScreen(): ReactNode {
  return (
    <AdminListScreen title="Olympiads" createLabel="New edition" createHref="/admin/olympiads/edit">
      <QueryList
        query={useManagedOlympiads()}
        getKey={(olympiad) => olympiad.id}
        renderItem={(olympiad) => <ManagedOlympiadCard olympiad={olympiad} />}
        empty={{
          icon: Trophy,
          title: 'No editions yet',
          description: 'Create an edition, and then write its paper.',
        }}
      />
    </AdminListScreen>
  );
}
