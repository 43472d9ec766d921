import { useRef, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { OnlineButton } from '@/components/form/OnlineButton';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useSaveTest } from '@/hooks/faculty/useManagedTests';
import { useApiForm } from '@/hooks/useApiForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ManagedTest, TestInput } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { toOptions } from '@/utils/options';
import { QuestionImporter } from './QuestionImporter';
import { TestDetailFields } from './TestDetailFields';
import { buildTestFields, testDetailsSchema } from './testForm';
import { TestQuestions } from './TestQuestions';

interface TestEditorProps extends Pick<TestInput, 'batchId' | 'olympiadId'> {
  /** Undefined for a new test. */
  test?: ManagedTest;
}

export function TestEditor({ test, batchId, olympiadId }: TestEditorProps): ReactNode {
  const [section, setSection] = useState<'details' | 'questions'>('details');
  const [isImporting, setIsImporting] = useState(false);
  // The questions stay outside the form, which would compare all of them at every keystroke.
  const [initialQuestions] = useState(test?.questions ?? []);
  const [questions, setQuestions] = useState(initialQuestions);
  const isSavingDraft = useRef(false);
  const isOnline = useIsOnline();
  const save = useSaveTest(test?.id);
  const form = useApiForm({
    schema: testDetailsSchema,
    defaultValues: buildTestFields(test),
    async onSubmit(details) {
      const isDraft = isSavingDraft.current;
      await save.mutateAsync({ ...details, batchId, olympiadId, questions, isDraft });
      showToast(isDraft ? 'Draft saved' : 'Test saved');
      goBack();
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const hasChanges = isDirty || isImporting || questions !== initialQuestions;
  const isScheduled = test !== undefined && !test.isDraft;

  function saveTest({ isDraft }: { isDraft: boolean }): void {
    isSavingDraft.current = isDraft;
    // Any field errors appear in this section.
    setSection('details');
    form.submit();
  }

  return (
    <>
      {isImporting ? (
        <QuestionImporter
          questions={questions}
          onChange={setQuestions}
          onClose={() => setIsImporting(false)}
        />
      ) : (
        <>
          <UnderlineTabs
            options={toOptions({
              details: 'Details',
              questions: `Questions (${questions.length})`,
            })}
            value={section}
            onChange={setSection}
          />
          {section === 'details' ? (
            <TestDetailFields form={form} test={test} isOlympiad={Boolean(olympiadId)} />
          ) : (
            <TestQuestions
              test={test}
              questions={questions}
              onChange={setQuestions}
              onImport={() => setIsImporting(true)}
            />
          )}
          <Footer>
            {questions.length === 0 && section === 'details' && !form.submitError ? (
              <Button label="Next: questions" onPress={() => setSection('questions')} />
            ) : (
              <OnlineButton
                label={isScheduled ? 'Save changes' : 'Schedule test'}
                busyLabel="Saving"
                isBusy={isSubmitting}
                error={form.submitError}
                isDisabled={questions.length === 0}
                onPress={() => saveTest({ isDraft: false })}
              />
            )}
            {!test?.attemptCount && (
              <Button
                label="Save as draft"
                variant="secondary"
                isCompact
                isDisabled={isSubmitting || !isOnline}
                onPress={() => saveTest({ isDraft: true })}
              />
            )}
          </Footer>
        </>
      )}
      <DiscardGuard hasChanges={hasChanges && !isSubmitting && !isSubmitSuccessful} />
    </>
  );
}
