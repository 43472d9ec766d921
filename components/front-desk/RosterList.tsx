import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { QueryList } from '@/components/query/QueryList';
import type { QueryState } from '@/components/query/QueryView';
import { Badge } from '@/components/ui/Badge';
import { CounterStrip } from '@/components/ui/CounterStrip';
import { ListRow } from '@/components/ui/ListRow';
import type { Roster, RosterEntry } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';

function listFlags(entry: RosterEntry): string[] {
  return [
    entry.indosNo === null && 'No INDoS',
    entry.missingDocuments.length > 0 &&
      `${formatCount(entry.missingDocuments.length, 'document')} missing`,
    entry.balance > 0 && `${formatRupees(entry.balance)} due`,
  ].filter((flag) => flag !== false);
}

export function RosterList({ query }: { query: QueryState<Roster> }): ReactNode {
  const roster = query.data;
  const isCancelled = roster?.batch.status === 'cancelled';
  return (
    <QueryList
      query={{ ...query, data: roster?.entries }}
      header={roster && <RosterSummary roster={roster} />}
      getKey={(entry) => entry.enrolmentId}
      getSectionTitle={() => (isCancelled ? 'Yet to choose a transfer or refund' : 'Students')}
      renderItem={(entry) => <RosterRow entry={entry} />}
      empty={{
        icon: Users,
        title: isCancelled ? 'Everyone has chosen' : 'No students yet',
        description: isCancelled
          ? 'No seat is left in this cancelled batch.'
          : 'Confirmed seats appear here.',
      }}
    />
  );
}

function RosterSummary({ roster }: { roster: Roster }): ReactNode {
  const { batch, entries, waitlistCount } = roster;
  const flaggedCount = entries.filter((entry) => listFlags(entry).length > 0).length;
  return (
    <View className="gap-2 px-4 pt-4">
      <BatchSummaryRow batch={batch} />
      <CounterStrip
        counters={[
          { icon: Users, value: `${entries.length}/${batch.capacity}`, label: 'Seats' },
          { icon: TriangleAlert, value: String(flaggedCount), label: 'Not ready' },
          { icon: Hourglass, value: String(waitlistCount), label: 'Waitlist' },
        ]}
      />
    </View>
  );
}

function RosterRow({ entry }: { entry: RosterEntry }): ReactNode {
  const flags = listFlags(entry);
  return (
    <ListRow
      title={entry.fullName}
      className="py-3"
      onPress={() => router.push(`/admin/students/${entry.userId}`)}
    >
      <View className="flex-row flex-wrap gap-1">
        {flags.length === 0 && <Badge label="Ready" tone="success" />}
        {flags.map((flag) => (
          <Badge key={flag} label={flag} tone="warning" />
        ))}
      </View>
    </ListRow>
  );
}
