import { FlashList } from '@shopify/flash-list';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomPadding } from '@/components/navigation/bottomPadding';
import { useRefreshControl } from '@/components/query/useRefreshControl';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Notice } from '@/components/ui/Notice';
import { Outcome } from '@/components/ui/Outcome';
import { Text } from '@/components/ui/Text';
import type { StudentTestDetail } from '@/services/api/generated';
import { PassBadge } from './PassBadge';
import { ReviewedAnswer } from './ReviewedAnswer';

interface ScoreProps {
  test: StudentTestDetail;
  attempt: NonNullable<StudentTestDetail['attempt']>;
}

interface TestResultProps extends ScoreProps {
  isJustFinished: boolean;
  onRefresh: () => Promise<unknown>;
}

export function TestResult({
  test,
  attempt,
  isJustFinished,
  onRefresh,
}: TestResultProps): ReactNode {
  return (
    <FlashList
      data={test.review}
      renderItem={({ item, index }) => (
        <ReviewedAnswer question={item} questionNumber={index + 1} />
      )}
      ListHeaderComponent={
        <View className="gap-4 py-4">
          {!isJustFinished && <Notice tone="info" message="Already attempted" />}
          <Score test={test} attempt={attempt} />
          {attempt.isClosedByServer && (
            <Notice
              tone="warning"
              message="Time ran out before your submission reached us. We graded the answers we had received."
            />
          )}
        </View>
      }
      refreshControl={useRefreshControl(onRefresh)}
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: useBottomPadding() }}
    />
  );
}

function Score({ test, attempt }: ScoreProps): ReactNode {
  if (attempt.passed === null) {
    return (
      <Outcome
        tone="success"
        icon={Check}
        title="Answers submitted"
        description="We will notify you when the scores and ranks are published."
      />
    );
  }
  return (
    <>
      <FeatureCard overline="Your score" icon={Award}>
        <Text variant="display" color="brandText">
          {attempt.scorePercent}%
        </Text>
        <PassBadge passed={attempt.passed} />
        <Text variant="bodySmall" color="brandTextSecondary">
          {attempt.correctCount} of {test.questionCount} correct · Pass mark {test.passPercent}%
        </Text>
      </FeatureCard>
      {!test.showAnswers && (
        <Text variant="bodySmall">
          The correct answers appear here if your faculty shares them.
        </Text>
      )}
    </>
  );
}
