import { router } from 'expo-router';
import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactElement, ReactNode } from 'react';
import { EnrolmentCard } from '@/components/enrolments/EnrolmentCard';
import { QueryList } from '@/components/query/QueryList';
import { WaitlistCards } from '@/components/waitlist/WaitlistCards';
import { useEnrolments } from '@/hooks/booking/useEnrolments';

export function EnrolmentList({ header }: { header: ReactElement }): ReactNode {
  return (
    <QueryList
      query={useEnrolments()}
      header={
        <>
          {header}
          <WaitlistCards />
        </>
      }
      getKey={(enrolment) => enrolment.id}
      renderItem={(enrolment) => <EnrolmentCard enrolment={enrolment} />}
      empty={{
        icon: Anchor,
        title: 'No enrolments yet — browse courses',
        description: 'Your seats, balances and joining instructions will be here.',
        action: { label: 'Browse courses', onPress: () => router.navigate('/courses') },
      }}
    />
  );
}
