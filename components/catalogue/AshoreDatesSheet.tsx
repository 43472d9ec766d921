import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AshoreDates } from '@/hooks/catalogue/useCourses';
import { useApiForm } from '@/hooks/useApiForm';
import { getToday } from '@/utils/dates';
import { createRequiredSchema } from '@/utils/fieldSchemas';

const schema = z
  .object({
    ashoreFrom: z.string(),
    ashoreUntil: createRequiredSchema('Choose your last day ashore'),
  })
  .refine((dates) => dates.ashoreUntil >= dates.ashoreFrom, {
    path: ['ashoreUntil'],
    error: 'This is before your first day ashore',
  });

interface AshoreDatesSheetProps {
  dates: AshoreDates | undefined;
  onChange: (dates: AshoreDates | undefined) => void;
  onClose: () => void;
}

export function AshoreDatesSheet({ dates, onChange, onClose }: AshoreDatesSheetProps): ReactNode {
  function applyDates(newDates: AshoreDates | undefined): void {
    onChange(newDates);
    onClose();
  }

  const form = useApiForm({
    schema,
    defaultValues: dates ?? { ashoreFrom: getToday(), ashoreUntil: '' },
    onSubmit: async (values) => applyDates(values),
  });
  const ashoreFrom = useWatch({ control: form.control, name: 'ashoreFrom' });

  return (
    <Sheet title="Dates ashore" onClose={onClose}>
      <Text variant="bodySmall">
        See only courses that start and finish while you are on leave.
      </Text>
      <DateField control={form.control} name="ashoreFrom" label="First day" minDate={getToday()} />
      <DateField control={form.control} name="ashoreUntil" label="Last day" minDate={ashoreFrom} />
      <Button label="Show courses" onPress={form.submit} />
      {dates && (
        <Button label="Any dates" variant="secondary" onPress={() => applyDates(undefined)} />
      )}
    </Sheet>
  );
}
