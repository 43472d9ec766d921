import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { OlympiadForm } from '@/components/olympiad/OlympiadForm';
import { FreshQueryView } from '@/components/query/QueryView';
import { RemovedRecord } from '@/components/query/RemovedRecord';
import { useManagedOlympiads } from '@/hooks/olympiad/useOlympiads';

export default function EditOlympiadScreen(): ReactNode {
  const { olympiadId } = useLocalSearchParams<{ olympiadId?: string }>();
  return (
    <FlowScreen overline="Olympiad" title={olympiadId ? 'Edit edition' : 'New edition'}>
      <FreshQueryView query={useManagedOlympiads()}>
        {(olympiads) => {
          const olympiad = olympiads.find(({ id }) => id === olympiadId);
          return olympiadId && !olympiad ? <RemovedRecord /> : <OlympiadForm olympiad={olympiad} />;
        }}
      </FreshQueryView>
    </FlowScreen>
  );
}
