import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Enrolment } from '@/services/api/generated';

interface ChangeButtonsProps {
  enrolment: Enrolment;
  /** The office is not bound by the student's deadlines. */
  isOffice?: boolean;
}

export function ChangeButtons({ enrolment, isOffice = false }: ChangeButtonsProps): ReactNode {
  const { id, canTransfer, canCancel, isBatchCancelled } = enrolment;
  return (
    <View className="flex-row flex-wrap gap-2">
      {(canTransfer || isOffice) && (
        <Button
          label={isBatchCancelled ? 'Free transfer' : 'Transfer'}
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => router.push(`/enrolments/${id}/transfer`)}
        />
      )}
      {(canCancel || isOffice) && (
        <Button
          label={isBatchCancelled ? 'Full refund' : 'Cancel booking'}
          variant="destructive"
          isCompact
          className="grow"
          onPress={() => router.push(`/enrolments/${id}/cancel`)}
        />
      )}
    </View>
  );
}
