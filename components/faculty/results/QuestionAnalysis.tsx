import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCorrectKey } from '@/hooks/faculty/useTestResults';
import type { ManagedTest, TestStatistics } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatOption } from '@/utils/questions';
import { QuestionList } from '../QuestionList';

export function QuestionAnalysis({ statistics }: { statistics: TestStatistics }): ReactNode {
  const { test, gradedCount, correctCounts } = statistics;
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const isKeyFinal = test.olympiadId !== null && test.resultsPublished;

  function renderShareCorrect(questionIndex: number): ReactNode {
    const fraction = (correctCounts[questionIndex] ?? 0) / gradedCount;
    return (
      <View className="gap-1 pt-2">
        <ProgressBar label="Answered correctly" fraction={fraction} />
        <Text variant="caption">{Math.round(fraction * 100)}% answered correctly</Text>
      </View>
    );
  }

  return (
    <>
      <QuestionList
        questions={test.questions}
        header={
          <Text variant="bodySmall">
            {isKeyFinal
              ? 'The ranks are published, so the answer key is final.'
              : 'Tap a question to correct its answer key.'}
          </Text>
        }
        renderDetail={gradedCount > 0 ? renderShareCorrect : undefined}
        onSelect={isKeyFinal ? undefined : setSelectedIndex}
      />
      {selectedIndex !== undefined && (
        <KeyCorrectionSheet
          test={test}
          questionIndex={selectedIndex}
          onClose={() => setSelectedIndex(undefined)}
        />
      )}
    </>
  );
}

interface KeyCorrectionSheetProps {
  test: ManagedTest;
  questionIndex: number;
  onClose: () => void;
}

function KeyCorrectionSheet({ test, questionIndex, onClose }: KeyCorrectionSheetProps): ReactNode {
  const [chosenIndex, setChosenIndex] = useState<number>();
  const correction = useCorrectKey(test.id);
  const question = test.questions[questionIndex];
  if (!question) {
    return null;
  }
  const correctIndex = chosenIndex ?? question.correctIndex;

  function reportSuccess(): void {
    showToast('Key corrected and attempts regraded');
    onClose();
  }

  return (
    <Sheet title="Correct the key" onClose={onClose}>
      <Text variant="rowTitle">{question.text}</Text>
      <View className="gap-2">
        {question.options.map((_, index) => (
          <ChoiceRow
            key={index}
            label={formatOption(question.options, index)}
            isSelected={index === correctIndex}
            onPress={() => setChosenIndex(index)}
          />
        ))}
      </View>
      <OnlineButton
        label="Save and regrade"
        busyLabel="Regrading"
        isDisabled={correctIndex === question.correctIndex}
        isBusy={correction.isPending}
        error={correction.error}
        onPress={() =>
          correction.mutate({ questionIndex, correctIndex }, { onSuccess: reportSuccess })
        }
      />
    </Sheet>
  );
}
