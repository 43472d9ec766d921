import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { BarRow } from '@/components/reports/BarRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOccupancy } from '@/hooks/reports/useReports';
import { formatDate, getToday, shiftMonth } from '@/utils/dates';

export default function OccupancyReportScreen(): ReactNode {
  const [month, setMonth] = useState(() => getToday().slice(0, 7));
  return (
    <FlowScreen
      overline="Reports"
      title="Batch occupancy"
      action={
        <SpreadsheetButton
          label="Export"
          path={`/admin/reports/occupancy/export?month=${month}`}
          baseName={`occupancy-${month}`}
        />
      }
    >
      <View className="flex-row items-center justify-between border-b border-border p-1">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="cardTitle">{formatDate(month, 'MMMM yyyy')}</Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <QueryList
        query={useOccupancy(month)}
        getKey={(batch) => batch.id}
        renderItem={({ id, courseCode, startDate, seatsTaken, capacity }) => (
          <Touchable
            className="min-h-11"
            onPress={() => router.push(`/admin/batches/${id}/roster`)}
          >
            <BarRow
              label={`${formatDate(startDate, 'd MMM')} · ${courseCode}`}
              value={`${seatsTaken} of ${capacity}`}
              fraction={seatsTaken / capacity}
            />
          </Touchable>
        )}
        empty={{
          icon: CalendarX,
          title: 'No batches start in this month',
          description: 'Choose another month above.',
        }}
      />
    </FlowScreen>
  );
}
