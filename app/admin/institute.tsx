import type { ReactNode } from 'react';
import { InstituteForm } from '@/components/institute/InstituteForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useEditableInstitute } from '@/hooks/admin/useAdmin';

export default function InstituteEditorScreen(): ReactNode {
  const query = useEditableInstitute();
  return (
    <FlowScreen overline="Admin" title="Institute">
      <FreshQueryView query={query}>
        {(institute) => <InstituteForm institute={institute} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
