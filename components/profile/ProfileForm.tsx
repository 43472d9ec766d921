import type { ReactNode } from 'react';
import { FormBody } from '@/components/form/FormBody';
import { goBack } from '@/components/navigation/goBack';
import { Notice } from '@/components/ui/Notice';
import { useUpdateProfile } from '@/hooks/account/useProfile';
import { useApiForm } from '@/hooks/useApiForm';
import type { User } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import {
  CdcNoField,
  DobField,
  FullNameField,
  IndosNoField,
  personalDetailsSchema,
} from './PersonalFields';

export function ProfileForm({ user }: { user: User }): ReactNode {
  const update = useUpdateProfile();
  const form = useApiForm({
    schema: personalDetailsSchema,
    defaultValues: {
      fullName: user.fullName,
      dob: user.dob ?? '',
      indosNo: user.indosNo ?? '',
      cdcNo: user.cdcNo ?? '',
    },
    async onSubmit(values) {
      await update.mutateAsync(values);
      showToast('Profile saved');
      goBack();
    },
  });
  return (
    <FormBody form={form} submitLabel="Save profile">
      <FullNameField control={form.control} name="fullName" />
      <DobField control={form.control} name="dob" />
      <IndosNoField control={form.control} name="indosNo" />
      <CdcNoField control={form.control} name="cdcNo" />
      <Notice
        tone="info"
        message="Receipts and certificates that are already issued keep the name they were issued in."
      />
    </FormBody>
  );
}
