import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import type { ReviewedQuestion } from '@/services/api/generated';
import { formatOption } from '@/utils/questions';

const MARKS = {
  correct: { label: 'Correct', icon: Check, color: 'success' },
  wrong: { label: 'Wrong', icon: X, color: 'error' },
  unanswered: { label: 'Not answered', icon: Minus, color: 'textSecondary' },
} as const;

function getMarkName({ answer, correctIndex }: ReviewedQuestion): keyof typeof MARKS {
  if (answer === null) {
    return 'unanswered';
  }
  return answer === correctIndex ? 'correct' : 'wrong';
}

export function ReviewedAnswer({
  question,
  questionNumber,
}: {
  question: ReviewedQuestion;
  questionNumber: number;
}): ReactNode {
  const { text, options, answer, correctIndex } = question;
  const { label, icon, color } = MARKS[getMarkName(question)];
  return (
    <Card className="mb-2 gap-2 p-4">
      <View className="flex-row flex-wrap items-center gap-1">
        <Text variant="overline" className="grow">
          Question {questionNumber}
        </Text>
        <Glyph icon={icon} size={16} color={color} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
      <Text variant="rowTitle">{text}</Text>
      {answer !== null && (
        <Text variant="bodySmall">Your answer: {formatOption(options, answer)}</Text>
      )}
      {answer !== correctIndex && (
        <Text variant="bodySmall" color="success">
          Correct answer: {formatOption(options, correctIndex)}
        </Text>
      )}
    </Card>
  );
}
