import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { SwitchField } from '@/components/form/ChoiceFields';
import { InstantField } from '@/components/form/DateField';
import { DeleteRecordButton } from '@/components/form/DeleteRecordButton';
import { TextField } from '@/components/form/TextField';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDeleteTest } from '@/hooks/faculty/useManagedTests';
import type { ManagedTest } from '@/services/api/generated';
import type { TestForm } from './testForm';

interface TestDetailFieldsProps {
  form: TestForm;
  test: ManagedTest | undefined;
  isOlympiad: boolean;
}

export function TestDetailFields({
  form: { control },
  test,
  isOlympiad,
}: TestDetailFieldsProps): ReactNode {
  return (
    <ScrollBody>
      {test && test.attemptCount > 0 && (
        <Notice
          tone="info"
          message="A student has started, so the questions, duration and opening time are locked."
        />
      )}
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="durationMin"
        label="Duration in minutes"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="passPercent"
        label="Pass mark in percent"
        inputMode="numeric"
      />
      <InstantField control={control} name="opensAt" label="Opens" />
      <InstantField
        control={control}
        name="closesAt"
        label="Closes"
        hint="No answer is accepted after this. Leave time for students who lose their connection."
      />
      {!isOlympiad && (
        <SwitchField
          control={control}
          name="shuffleQuestions"
          label="Shuffle questions"
          hint="Each student gets a different order."
        />
      )}
      <SwitchField
        control={control}
        name="showAnswers"
        label="Show correct answers"
        hint="Students see them with their score. You can turn this on later."
      />
      {test && <SavedTestActions test={test} />}
    </ScrollBody>
  );
}

function SavedTestActions({ test }: { test: ManagedTest }): ReactNode {
  const deletion = useDeleteTest(test.id);
  return (
    <Section title="Saved test">
      <Button
        label="Copy to another batch"
        icon={Copy}
        variant="secondary"
        isCompact
        onPress={() => router.push(`/faculty/tests/${test.id}/copy`)}
      />
      <SpreadsheetButton
        label="Export questions"
        path={`/faculty/tests/${test.id}/questions/export`}
        baseName={`${test.title} questions`}
      />
      {test.attemptCount === 0 && (
        <DeleteRecordButton
          recordName="test"
          message="Its questions are deleted with it."
          deletion={deletion}
        />
      )}
    </Section>
  );
}
