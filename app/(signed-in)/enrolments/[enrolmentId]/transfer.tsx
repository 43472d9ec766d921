import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TransferForm } from '@/components/enrolments/TransferForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useTransferPreview } from '@/hooks/booking/useBookingChanges';

export default function TransferScreen(): ReactNode {
  const { enrolmentId } = useLocalSearchParams<{ enrolmentId: string }>();
  const query = useTransferPreview(enrolmentId);
  return (
    <FlowScreen overline="Booking" title="Transfer">
      <FreshQueryView query={query}>
        {(preview) => <TransferForm preview={preview} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
