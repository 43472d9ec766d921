import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useHardShadow } from '@/hooks/usePalette';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView
        className="bg-scrim"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <View
          className="w-full max-w-sm gap-3 border-2 border-emphasis bg-surface p-6"
          style={useHardShadow(6)}
        >
          <Text variant="title" role="heading" className="text-center">
            {title}
          </Text>
          <Text variant="bodySmall" className="mb-2 text-center">
            {message}
          </Text>
          {children}
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'main'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}
