import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { RadioField } from '@/components/form/ChoiceFields';
import type { FieldProps } from '@/components/form/FieldFrame';
import type { Batch } from '@/services/api/generated';
import { formatDateRange, getToday } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';

function describeBatch({ fee, seatsLeft, startDate }: Batch): string {
  const summary = `${formatRupees(fee)} · ${formatCount(seatsLeft, 'seat')} left`;
  return startDate <= getToday() ? `${summary} · Started` : summary;
}

export function BatchField<Fields extends FieldValues, Values>({
  batches,
  ...fieldProps
}: FieldProps<Fields, Values> & { batches: Batch[] }): ReactNode {
  const options = batches.map((batch) => ({
    value: batch.id,
    label: formatDateRange(batch.startDate, batch.endDate),
    description: describeBatch(batch),
  }));
  return (
    <RadioField
      {...fieldProps}
      options={options}
      hint={batches.length === 0 ? 'No upcoming batches' : undefined}
    />
  );
}
