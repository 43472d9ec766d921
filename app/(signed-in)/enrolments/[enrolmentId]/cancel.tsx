import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CancellationForm } from '@/components/enrolments/CancellationForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useCancellationPreview } from '@/hooks/booking/useBookingChanges';

export default function CancellationScreen(): ReactNode {
  const { enrolmentId } = useLocalSearchParams<{ enrolmentId: string }>();
  const query = useCancellationPreview(enrolmentId);
  return (
    <FlowScreen overline="Booking" title="Cancellation">
      <FreshQueryView query={query}>
        {(preview) => <CancellationForm preview={preview} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
