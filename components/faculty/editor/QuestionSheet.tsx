import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import type { Question } from '@/services/api/generated';
import { getOptionLetter, MAX_OPTION_COUNT } from '@/utils/questions';
import { questionSchema } from './questionForm';

const DEFAULT_OPTION_COUNT = 4;

interface QuestionSheetProps {
  questionNumber: number;
  /** Undefined for a new question. */
  question: Question | undefined;
  onSave: (question: Question) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function QuestionSheet({
  questionNumber,
  question,
  onSave,
  onRemove,
  onClose,
}: QuestionSheetProps): ReactNode {
  const [optionCount, setOptionCount] = useState(question?.options.length ?? DEFAULT_OPTION_COUNT);
  const [confirmation, setConfirmation] = useState<'discard' | 'remove'>();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(questionSchema),
    defaultValues: {
      text: question?.text ?? '',
      options: Array.from(
        { length: MAX_OPTION_COUNT },
        (_, index) => question?.options[index] ?? '',
      ),
      correctIndex: String(question?.correctIndex ?? ''),
    },
  });
  const { field: keyField, fieldState: keyState } = useController({
    control,
    name: 'correctIndex',
  });
  const letters = Array.from({ length: optionCount }, (_, index) => getOptionLetter(index));

  return (
    <Sheet
      title={`Question ${questionNumber}`}
      onClose={isDirty ? () => setConfirmation('discard') : onClose}
    >
      <TextField control={control} name="text" label="Question text" multiline />
      {letters.map((letter, index) => (
        <TextField
          key={letter}
          control={control}
          name={`options.${index}`}
          label={`Option ${letter}`}
        />
      ))}
      {optionCount < MAX_OPTION_COUNT && (
        <Button
          label="Add an option"
          variant="plain"
          isCompact
          onPress={() => setOptionCount(optionCount + 1)}
        />
      )}
      <FieldFrame label="Correct option" error={keyState.error?.message}>
        <View className="-mx-4">
          <Chips
            options={letters.map((label, index) => ({ label, value: String(index) }))}
            value={keyField.value}
            onChange={keyField.onChange}
          />
        </View>
      </FieldFrame>
      <Button label="Done" onPress={() => void handleSubmit(onSave)()} />
      {question && (
        <Button
          label="Remove question"
          variant="destructive"
          isCompact
          onPress={() => setConfirmation('remove')}
        />
      )}
      {confirmation === 'discard' && (
        <ConfirmDialog
          isDestructive
          title="Discard your changes?"
          message="What you typed in this question will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setConfirmation(undefined)}
        />
      )}
      {confirmation === 'remove' && (
        <ConfirmDialog
          isDestructive
          title="Remove this question?"
          message="The questions after it move up."
          confirmLabel="Remove"
          onConfirm={onRemove}
          onCancel={() => setConfirmation(undefined)}
        />
      )}
    </Sheet>
  );
}
