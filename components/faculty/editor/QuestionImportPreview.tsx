import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { QuestionImport } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { MAX_QUESTION_COUNT } from '@/utils/questions';
import { formatCount } from '@/utils/text';
import { QuestionList } from '../QuestionList';

interface QuestionImportPreviewProps {
  preview: QuestionImport;
  existingCount: number;
  onAdd: () => void;
  onReplace: () => void;
  onBack: () => void;
}

export function QuestionImportPreview({
  preview: { questions, errors },
  existingCount,
  onAdd,
  onReplace,
  onBack,
}: QuestionImportPreviewProps): ReactNode {
  const hasErrors = errors.length > 0;
  const [section, setSection] = useState<'errors' | 'questions'>(
    hasErrors ? 'errors' : 'questions',
  );
  const isOverLimit = existingCount + questions.length > MAX_QUESTION_COUNT;
  return (
    <>
      {hasErrors && (
        <UnderlineTabs
          options={toOptions({
            errors: `Problems (${errors.length})`,
            questions: `Ready (${questions.length})`,
          })}
          value={section}
          onChange={setSection}
        />
      )}
      {section === 'errors' ? (
        <FlashList
          data={errors}
          tabIndex={0}
          contentContainerStyle={{ padding: 16 }}
          renderItem={({ item }) => (
            <View className="pb-2">
              <Notice tone="warning" message={item.message} />
            </View>
          )}
        />
      ) : (
        <QuestionList
          questions={questions}
          header={
            <Text variant="bodySmall">Check the questions and answers. Nothing is added yet.</Text>
          }
        />
      )}
      <Footer>
        {isOverLimit && (
          <Notice
            tone="error"
            message={`A test can have at most ${formatCount(MAX_QUESTION_COUNT, 'question')}, and this one already has ${existingCount}.`}
          />
        )}
        {hasErrors && (
          <Text variant="bodySmall" className="text-center">
            Questions with a problem are left out.
          </Text>
        )}
        <Button
          label={`Add ${formatCount(questions.length, 'question')}`}
          isDisabled={isOverLimit || questions.length === 0}
          onPress={onAdd}
        />
        {existingCount > 0 && questions.length > 0 && (
          <Button
            label={`Replace the test’s ${formatCount(existingCount, 'question')}`}
            variant="secondary"
            isCompact
            onPress={onReplace}
          />
        )}
        <Button label="Change file or text" variant="plain" isCompact onPress={onBack} />
      </Footer>
    </>
  );
}
