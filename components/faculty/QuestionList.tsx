import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/services/api/generated';
import { formatOption } from '@/utils/questions';

interface QuestionListProps {
  questions: Question[];
  header: ReactElement;
  renderDetail?: (questionIndex: number) => ReactNode;
  onSelect?: (questionIndex: number) => void;
}

/** Questions with their keys. Only the visible rows are mounted. */
export function QuestionList({
  questions,
  header,
  renderDetail,
  onSelect,
}: QuestionListProps): ReactNode {
  return (
    <FlashList
      data={questions}
      renderItem={({ item: { text, options, correctIndex }, index }) => (
        <ListRow
          overline={`Question ${index + 1}`}
          title={text}
          className="mb-2"
          onPress={onSelect && (() => onSelect(index))}
        >
          {options.map((_, optionIndex) =>
            optionIndex === correctIndex ? (
              <Text key={optionIndex} variant="label" color="success">
                {formatOption(options, optionIndex)} (correct)
              </Text>
            ) : (
              <Text key={optionIndex} variant="bodySmall">
                {formatOption(options, optionIndex)}
              </Text>
            ),
          )}
          {renderDetail?.(index)}
        </ListRow>
      )}
      ListHeaderComponent={<View className="gap-2 py-4">{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
    />
  );
}
