import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { SearchInput } from '@/components/ui/SearchInput';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import {
  useCertificateBatches,
  type CertificatePeriod,
} from '@/hooks/certificates/useCertificates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { toOptions } from '@/utils/options';

const PERIOD_OPTIONS = toOptions({ started: 'Running and past', upcoming: 'Upcoming' });

export function CertificateBatchList(): ReactNode {
  const [period, setPeriod] = useState<CertificatePeriod>('started');
  const [searchText, setSearchText] = useState('');
  const query = useCertificateBatches(period, useDebouncedValue(searchText));
  return (
    <>
      <View className="px-4 pt-4">
        <SearchInput label="Course code or name" value={searchText} onChange={setSearchText} />
      </View>
      <UnderlineTabs options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <QueryList
        query={query}
        getKey={(batch) => batch.id}
        renderItem={(batch) => (
          <BatchSummaryRow
            batch={batch}
            onPress={() => router.push(`/admin/certificates/${batch.id}`)}
          >
            <Badge
              label={`${batch.issuedCount} of ${batch.seatsTaken} issued`}
              tone={batch.issuedCount === batch.seatsTaken ? 'success' : 'neutral'}
            />
          </BatchSummaryRow>
        )}
        empty={{
          icon: Award,
          title: 'No batches found',
          description: 'A batch is listed here once it has a student. Try the other tab too.',
        }}
      />
    </>
  );
}
