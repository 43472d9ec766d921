import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ImportPanel } from '@/components/catalogue-import/ImportPanel';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { CatalogueImportKind } from '@/services/api/generated';
import { toOptions } from '@/utils/options';

const KIND_OPTIONS = toOptions({ courses: 'Courses', batches: 'Batches' });

export default function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<CatalogueImportKind>(
    params.kind === 'batches' ? 'batches' : 'courses',
  );
  return (
    <FlowScreen overline="Admin" title="Import">
      <UnderlineTabs options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <ImportPanel key={kind} kind={kind} />
    </FlowScreen>
  );
}
