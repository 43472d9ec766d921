import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ManagedOlympiadCard } from '@/components/olympiad/ManagedOlympiadCard';
import { QueryList } from '@/components/query/QueryList';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useManagedOlympiads } from '@/hooks/olympiad/useOlympiads';

export default function OlympiadsScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Olympiad">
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
      <Footer>
        <Button
          label="New edition"
          icon={Plus}
          onPress={() => router.push('/admin/olympiads/edit')}
        />
      </Footer>
    </FlowScreen>
  );
}
