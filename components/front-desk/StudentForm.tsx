import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import {
  CdcNoField,
  DobField,
  FullNameField,
  IndosNoField,
  personalDetailsSchema,
} from '@/components/profile/PersonalFields';
import { useSaveStudent } from '@/hooks/front-desk/useStudents';
import { useApiForm } from '@/hooks/useApiForm';
import { useCapabilities } from '@/hooks/useInstitute';
import type { Student } from '@/services/api/generated';
import { formatContact } from '@/utils/contacts';
import { createRequiredSchema, optionalTextSchema } from '@/utils/fieldSchemas';
import { capitalizeWords } from '@/utils/text';

const schema = personalDetailsSchema.extend({
  mobile: createRequiredSchema('Enter the mobile number'),
  email: optionalTextSchema,
});

const NAME_PATTERN = /^[^\d@]+$/;
const MOBILE_PATTERN = /^\+?[\d -]{10,}$/;

interface StudentFormProps {
  /** Undefined for a new student. */
  student?: Student;
  /** A search that found nobody. It fills the field that it fits. */
  search?: string;
}

export function StudentForm({ student, search = '' }: StudentFormProps): ReactNode {
  const { sms } = useCapabilities();
  const save = useSaveStudent(student?.id);
  const form = useApiForm({
    schema,
    defaultValues: {
      fullName: student?.fullName ?? (NAME_PATTERN.test(search) ? capitalizeWords(search) : ''),
      dob: student?.dob ?? '',
      mobile: formatContact(student?.mobile ?? (MOBILE_PATTERN.test(search) ? search : '')),
      email: student?.email ?? (search.includes('@') ? search : ''),
      indosNo: student?.indosNo ?? '',
      cdcNo: student?.cdcNo ?? '',
    },
    async onSubmit(values) {
      const { data } = await save.mutateAsync(values);
      if (student) {
        goBack();
      } else {
        router.replace(`/admin/students/${data.id}`);
      }
    },
  });
  const { control } = form;
  return (
    <FormBody form={form} submitLabel="Save student">
      <FullNameField
        control={control}
        name="fullName"
        hint="As in the passport"
        autoComplete="off"
      />
      <DobField control={control} name="dob" />
      <TextField
        control={control}
        name="mobile"
        label="Mobile number"
        hint="The student's own, not a relative's"
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label="Email address (optional)"
        hint={
          sms ? 'The student can sign in with either contact' : 'The student needs it to sign in'
        }
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <IndosNoField control={control} name="indosNo" />
      <CdcNoField control={control} name="cdcNo" />
    </FormBody>
  );
}
