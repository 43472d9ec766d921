import type { ReactNode } from 'react';
import { TestShortcuts } from '@/components/assessments/TestShortcuts';
import { AccessGate } from '@/components/navigation/AccessGate';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { TabScreen } from '@/components/navigation/TabScreen';
import { StudyLibrary } from '@/components/study/StudyLibrary';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';

export default function LearnScreen(): ReactNode {
  return (
    <TabScreen title="Learn">
      {useIsSignedIn() ? (
        <StudyLibrary />
      ) : (
        <ScrollBody>
          <TestShortcuts />
          <AccessGate />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
