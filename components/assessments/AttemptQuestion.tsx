import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Countdown } from '@/components/ui/Countdown';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useSecondsLeft, type ActiveAttempt } from '@/hooks/assessments/useLocalAttempts';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AttemptPaper } from '@/services/attemptStorage';
import { selectAnswer } from '@/store/attemptStore';
import { countAnswered, formatOption } from '@/utils/questions';
import { AttemptFooter } from './AttemptFooter';
import { SyncBadge } from './SyncBadge';

const WARNING_SECONDS = 60;
const MAX_SEGMENT_COUNT = 50;

export function AttemptQuestion({ attempt }: { attempt: ActiveAttempt }): ReactNode {
  const { paper, answers, position } = attempt;
  const question = paper.questions[position];
  const isOnline = useIsOnline();
  return (
    <FlowScreen
      overline={paper.title}
      title={`Question ${position + 1} of ${answers.length}`}
      action={<AttemptCountdown paper={paper} />}
    >
      <View className="gap-2 px-4 pb-1 pt-3">
        <AnswerProgress attempt={attempt} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption">{countAnswered(answers)} answered</Text>
          <SyncBadge attempt={attempt} />
        </View>
      </View>
      {question && (
        <ScrollBody key={position}>
          <Text variant="cardTitle">{question.text}</Text>
          <View role="radiogroup" aria-label="Options" className="gap-2">
            {question.options.map((_, optionIndex) => (
              <ChoiceRow
                key={optionIndex}
                label={formatOption(question.options, optionIndex)}
                isSelected={answers[question.questionIndex] === optionIndex}
                onPress={() => selectAnswer(paper.attemptId, question.questionIndex, optionIndex)}
              />
            ))}
          </View>
        </ScrollBody>
      )}
      {/* Below the options, so that a dropped connection does not move them under a finger. */}
      {!isOnline && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message="You're offline. Keep going: your answers are kept on this phone."
        />
      )}
      <AttemptFooter attempt={attempt} />
    </FlowScreen>
  );
}

function AttemptCountdown({ paper }: { paper: AttemptPaper }): ReactNode {
  const seconds = useSecondsLeft(paper);
  return <Countdown seconds={seconds} color={seconds <= WARNING_SECONDS ? 'error' : 'text'} />;
}

function AnswerProgress({ attempt: { paper, answers } }: { attempt: ActiveAttempt }): ReactNode {
  if (answers.length > MAX_SEGMENT_COUNT) {
    return <ProgressBar label="Answered" fraction={countAnswered(answers) / answers.length} />;
  }
  return (
    <View aria-hidden className="h-1.5 flex-row gap-0.5">
      {paper.questions.map(({ questionIndex }) => (
        <View
          key={questionIndex}
          className={
            answers[questionIndex] === null ? 'flex-1 bg-surfaceSelected' : 'flex-1 bg-primary'
          }
        />
      ))}
    </View>
  );
}
