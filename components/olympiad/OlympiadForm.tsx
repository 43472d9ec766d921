import type { ReactNode } from 'react';
import { z } from 'zod';
import { InstantField } from '@/components/form/DateField';
import { DeleteRecordButton } from '@/components/form/DeleteRecordButton';
import { FormBody } from '@/components/form/FormBody';
import { RupeeField, TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { useDeleteOlympiad, useSaveOlympiad } from '@/hooks/olympiad/useOlympiads';
import { useApiForm } from '@/hooks/useApiForm';
import type { ManagedOlympiad } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema, rupeesSchema } from '@/utils/fieldSchemas';
import { toRupeeInput } from '@/utils/money';

const schema = z.object({
  edition: createRequiredSchema('Enter a name'),
  fee: rupeesSchema,
  regOpens: createRequiredSchema('Choose a date'),
  regCloses: createRequiredSchema('Choose a date'),
});

/** `olympiad` is undefined for a new edition. */
export function OlympiadForm({ olympiad }: { olympiad?: ManagedOlympiad }): ReactNode {
  const save = useSaveOlympiad(olympiad?.id);
  const { edition = '', regOpens = '', regCloses = '' } = olympiad ?? {};
  const form = useApiForm({
    schema,
    defaultValues: {
      edition,
      regOpens,
      regCloses,
      fee: olympiad ? toRupeeInput(olympiad.fee) : '',
    },
    async onSubmit(values) {
      await save.mutateAsync(values);
      showToast('Edition saved');
      goBack();
    },
  });
  const { control } = form;
  return (
    <FormBody form={form} submitLabel="Save edition">
      <TextField
        control={control}
        name="edition"
        label="Edition name"
        hint="Everyone sees it once you save. It is printed on the e-certificates."
      />
      <RupeeField control={control} name="fee" label="Entry fee" hint="Enter 0 for free entry." />
      <InstantField control={control} name="regOpens" label="Registration opens" />
      <InstantField control={control} name="regCloses" label="Registration closes" />
      {olympiad?.entryCount === 0 && <DeleteEditionButton olympiadId={olympiad.id} />}
    </FormBody>
  );
}

function DeleteEditionButton({ olympiadId }: { olympiadId: string }): ReactNode {
  return (
    <DeleteRecordButton
      recordName="edition"
      message="Its paper is deleted with it."
      deletion={useDeleteOlympiad(olympiadId)}
    />
  );
}
