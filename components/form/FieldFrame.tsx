import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';

export interface FieldProps<Fields extends FieldValues, Values> {
  control: Control<Fields, unknown, Values>;
  name: FieldPath<Fields>;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <View className="gap-2">
      {label ? <Text variant="overline">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-2">
          <Glyph icon={CircleAlert} size={16} color="error" />
          <Text variant="bodySmall" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
