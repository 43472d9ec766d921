import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { ManagedTest, Question } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { MAX_QUESTION_COUNT } from '@/utils/questions';
import { QuestionList } from '../QuestionList';
import { QuestionSheet } from './QuestionSheet';

interface TestQuestionsProps {
  test: ManagedTest | undefined;
  questions: Question[];
  onChange: (questions: Question[]) => void;
  onImport: () => void;
}

export function TestQuestions({
  test,
  questions,
  onChange,
  onImport,
}: TestQuestionsProps): ReactNode {
  // `questions.length` stands for a new question.
  const [editedIndex, setEditedIndex] = useState<number>();

  if (test && test.attemptCount > 0) {
    return (
      <QuestionList
        questions={questions}
        header={
          <Notice
            tone="info"
            message="The questions are locked. You can still correct an answer key in Results."
          />
        }
      />
    );
  }

  function replaceQuestion(index: number, replacements: Question[]): void {
    onChange([...questions.slice(0, index), ...replacements, ...questions.slice(index + 1)]);
    setEditedIndex(undefined);
    if (index === questions.length) {
      showToast(`Added as question ${index + 1}`);
    }
  }

  return (
    <>
      <QuestionList
        questions={questions}
        onSelect={setEditedIndex}
        header={
          <>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label="Add question"
                icon={Plus}
                variant="primary"
                isCompact
                className="grow"
                isDisabled={questions.length >= MAX_QUESTION_COUNT}
                onPress={() => setEditedIndex(questions.length)}
              />
              <Button
                label="Import"
                icon={Upload}
                variant="secondary"
                isCompact
                className="grow"
                onPress={onImport}
              />
            </View>
            {questions.length === 0 && (
              <EmptyState
                icon={ListChecks}
                title="No questions yet"
                description="Type them one by one, or import a spreadsheet or text."
              />
            )}
          </>
        }
      />
      {editedIndex !== undefined && (
        <QuestionSheet
          questionNumber={editedIndex + 1}
          question={questions[editedIndex]}
          onSave={(question) => replaceQuestion(editedIndex, [question])}
          onRemove={() => replaceQuestion(editedIndex, [])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
