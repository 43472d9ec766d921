import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ErrorNotice } from '@/components/ui/Notice';
import { usePickFile } from '@/hooks/usePickFile';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** Holds a `PickedFile` once one is chosen. */
export function PdfField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
}: FieldProps<Fields, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const picker = usePickFile(field.onChange);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon={Paperclip}
        valueText={field.value?.name}
        hasError={fieldState.invalid}
        onPress={() => picker.mutate('pdf')}
      />
      <ErrorNotice error={picker.error} />
    </FieldFrame>
  );
}
