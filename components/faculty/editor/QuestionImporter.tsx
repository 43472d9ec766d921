import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { OnlineButton } from '@/components/form/OnlineButton';
import { TextField } from '@/components/form/TextField';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useQuestionFileImport, useQuestionTextImport } from '@/hooks/faculty/useManagedTests';
import { useApiForm } from '@/hooks/useApiForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePickFile } from '@/hooks/usePickFile';
import type { Question, QuestionImport } from '@/services/api/generated';
import { QuestionImportPreview } from './QuestionImportPreview';

const EXAMPLE_TEXT = '1. Colour of the port light?\na) Red\nb) Green\nAns: a';

// Not trimmed, so that the line numbers in errors match the pasted text.
const schema = z.object({ text: z.string().min(1, 'Paste your questions, or choose a file') });

interface QuestionImporterProps {
  /** The questions that the test already has. */
  questions: Question[];
  onChange: (questions: Question[]) => void;
  onClose: () => void;
}

export function QuestionImporter({
  questions,
  onChange,
  onClose,
}: QuestionImporterProps): ReactNode {
  const [preview, setPreview] = useState<QuestionImport>();
  const isOnline = useIsOnline();
  const fileImport = useQuestionFileImport((result) => setPreview(result));
  const picker = usePickFile((file) => fileImport.start({ file }));
  const textImport = useQuestionTextImport();
  const form = useApiForm({
    schema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }) => setPreview((await textImport.mutateAsync(text)).data),
  });

  function finishImport(newQuestions: Question[]): void {
    onChange(newQuestions);
    onClose();
  }

  if (preview) {
    return (
      <QuestionImportPreview
        preview={preview}
        existingCount={questions.length}
        onBack={() => setPreview(undefined)}
        onAdd={() => finishImport([...questions, ...preview.questions])}
        onReplace={() => finishImport(preview.questions)}
      />
    );
  }
  return (
    <>
      <ScrollBody>
        <Section title="Import a file">
          <Text variant="bodySmall">
            An .xlsx or CSV file with the columns Question, Option A to Option F, and Answer, or a
            text file like the example below. Up to 1,000 questions and 2 MB.
          </Text>
          <ErrorNotice error={picker.error ?? fileImport.error} />
          <Button
            label="Choose a file"
            icon={Upload}
            busyLabel="Reading"
            variant="primary"
            isCompact

            isBusy={fileImport.isUploading}
            isDisabled={!isOnline}
            onPress={() => picker.mutate('anyFile')}
          />
          <SpreadsheetButton
            label="Get the template"
            path="/faculty/question-template"
            baseName="Question template"
          />
        </Section>
        <TextField
          control={form.control}
          name="text"
          label="Or paste questions"
          placeholder={EXAMPLE_TEXT}
          multiline
          autoCorrect={false}
          className="h-48"
        />
      </ScrollBody>
      <Footer>
        <OnlineButton
          label="Preview pasted text"
          busyLabel="Reading"
          isBusy={textImport.isPending}
          error={form.submitError}
          onPress={form.submit}
        />
        <Button label="Cancel import" variant="secondary" isCompact onPress={onClose} />
      </Footer>
    </>
  );
}
