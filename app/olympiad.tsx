import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { OlympiadEditions } from '@/components/olympiad/OlympiadEditions';
import { QueryView } from '@/components/query/QueryView';
import { useOlympiads } from '@/hooks/olympiad/useOlympiads';

export default function OlympiadScreen(): ReactNode {
  const { olympiadId } = useLocalSearchParams<{ olympiadId?: string }>();
  const query = useOlympiads();
  return (
    <FlowScreen overline="Learn" title="Olympiad">
      <QueryView query={query}>
        {(olympiads) => (
          <OlympiadEditions
            olympiads={olympiads}
            selectedId={olympiadId}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </FlowScreen>
  );
}
