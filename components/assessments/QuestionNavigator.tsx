import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Chips } from '@/components/ui/Chips';
import { Glyph } from '@/components/ui/Glyph';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ActiveAttempt } from '@/hooks/assessments/useLocalAttempts';
import type { Option } from '@/utils/options';

const PAGE_SIZE = 50;

interface QuestionNavigatorProps {
  attempt: ActiveAttempt;
  onSelect: (position: number) => void;
  onClose: () => void;
}

function listPageOptions(questionCount: number): Option[] {
  return Array.from({ length: Math.ceil(questionCount / PAGE_SIZE) }, (_, pageIndex) => {
    const offset = pageIndex * PAGE_SIZE;
    return {
      value: String(offset),
      label: `${offset + 1}–${Math.min(offset + PAGE_SIZE, questionCount)}`,
    };
  });
}

export function QuestionNavigator({
  attempt,
  onSelect,
  onClose,
}: QuestionNavigatorProps): ReactNode {
  const { questions } = attempt.paper;
  const [offset, setOffset] = useState(attempt.position - (attempt.position % PAGE_SIZE));
  return (
    <Sheet title="Go to a question" onClose={onClose}>
      {questions.length > PAGE_SIZE && (
        <View className="-mx-4">
          <Chips
            options={listPageOptions(questions.length)}
            value={String(offset)}
            onChange={(value) => setOffset(Number(value))}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {questions.slice(offset, offset + PAGE_SIZE).map(({ questionIndex }, index) => {
          const position = offset + index;
          const isAnswered = attempt.answers[questionIndex] !== null;
          return (
            <Touchable
              key={questionIndex}
              aria-label={`Question ${position + 1}, ${isAnswered ? 'answered' : 'unanswered'}`}
              onPress={() => onSelect(position)}
              className={twMerge(
                'min-h-14 min-w-14 items-center justify-center border',
                isAnswered ? 'border-primary bg-primary' : 'border-borderStrong bg-surface',
                position === attempt.position && 'border-4 border-accent',
              )}
            >
              <Text variant="rowTitle" color={isAnswered ? 'primaryText' : 'text'}>
                {position + 1}
              </Text>
              {isAnswered && <Glyph icon={Check} size={12} color="primaryText" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
