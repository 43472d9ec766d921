import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SwitchField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { useRole } from '@/hooks/account/useCurrentUser';

export const waiverSchema = z
  .object({ isWaived: z.boolean(), waiverReason: z.string().trim() })
  .refine(({ isWaived, waiverReason }) => !isWaived || waiverReason, {
    path: ['waiverReason'],
    error: 'Give a reason',
  });

type Waiver = z.infer<typeof waiverSchema>;

export const NO_WAIVER: Waiver = { isWaived: false, waiverReason: '' };

export function getWaiverReason({ isWaived, waiverReason }: Waiver): string | undefined {
  return isWaived ? waiverReason : undefined;
}

/** Shown to admins only. Needs a `FormProvider` whose form includes `waiverSchema`. */
export function WaiverFields(): ReactNode {
  const { control } = useFormContext<Waiver>();
  const isWaived = useWatch({ control, name: 'isWaived' });
  if (useRole() !== 'admin') {
    return null;
  }
  return (
    <>
      <SwitchField control={control} name="isWaived" label="Waive the charge" />
      {isWaived && (
        <TextField control={control} name="waiverReason" label="Reason for the waiver" />
      )}
    </>
  );
}
