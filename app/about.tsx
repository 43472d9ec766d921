import type { ReactNode } from 'react';
import { InstituteProfile } from '@/components/institute/InstituteProfile';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryView } from '@/components/query/QueryView';
import { Hero } from '@/components/ui/Hero';
import { useInstitute } from '@/hooks/useInstitute';

export default function AboutScreen(): ReactNode {
  const query = useInstitute();
  return (
    <FlowScreen overline="Institute" title="About">
      <QueryView query={query}>
        {(institute) => (
          <ScrollBody
            onRefresh={query.refetch}
            header={<Hero overline="Maritime training" title={institute.name} />}
          >
            <InstituteProfile institute={institute} />
          </ScrollBody>
        )}
      </QueryView>
    </FlowScreen>
  );
}
