import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footer } from '@/components/ui/Footer';
import type { ActiveAttempt } from '@/hooks/assessments/useLocalAttempts';
import { moveToQuestion, requestSubmission } from '@/store/attemptStore';
import { countAnswered } from '@/utils/questions';
import { formatCount } from '@/utils/text';
import { QuestionNavigator } from './QuestionNavigator';

export function AttemptFooter({ attempt }: { attempt: ActiveAttempt }): ReactNode {
  const { paper, answers, position } = attempt;
  const [overlay, setOverlay] = useState<'navigator' | 'confirmation'>();
  const isLastQuestion = position === answers.length - 1;
  const unansweredCount = answers.length - countAnswered(answers);
  const summary =
    unansweredCount === 0
      ? 'You have answered every question.'
      : `${formatCount(unansweredCount, 'question is', 'questions are')} unanswered.`;

  function showQuestion(newPosition: number): void {
    setOverlay(undefined);
    moveToQuestion(paper.attemptId, newPosition);
  }

  return (
    <>
      <Footer>
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Previous"
            variant="secondary"
            className="min-w-[45%] grow"
            isDisabled={position === 0}
            onPress={() => showQuestion(position - 1)}
          />
          <Button
            label="Next"
            className="min-w-[45%] grow"
            isDisabled={isLastQuestion}
            onPress={() => showQuestion(position + 1)}
          />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Questions"
            icon={LayoutGrid}
            variant="plain"
            isCompact
            className="min-w-[45%] grow"
            onPress={() => setOverlay('navigator')}
          />
          <Button
            label="Submit"
            variant={isLastQuestion ? 'main' : 'plain'}
            isCompact
            className="min-w-[45%] grow"
            onPress={() => setOverlay('confirmation')}
          />
        </View>
      </Footer>
      {overlay === 'navigator' && (
        <QuestionNavigator
          attempt={attempt}
          onSelect={showQuestion}
          onClose={() => setOverlay(undefined)}
        />
      )}
      {overlay === 'confirmation' && (
        <ConfirmDialog
          title="Submit your answers?"
          message={`${summary} You cannot change anything after this.`}
          confirmLabel="Yes, submit"
          cancelLabel="Keep answering"
          onConfirm={() => requestSubmission(paper.attemptId)}
          onCancel={() => setOverlay(undefined)}
        />
      )}
    </>
  );
}
