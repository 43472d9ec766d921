import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { DateInput } from '@/components/form/DateInput';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { CollectionList } from '@/components/reports/CollectionList';
import { getToday } from '@/utils/dates';

export default function CollectionReportScreen(): ReactNode {
  const [date, setDate] = useState(getToday);
  return (
    <FlowScreen
      overline="Reports"
      title="Day's collection"
      action={
        <SpreadsheetButton
          label="Export"
          path={`/admin/reports/collection/export?date=${date}`}
          baseName={`collection-${date}`}
        />
      }
    >
      <View className="p-4 pb-2">
        <DateInput label="Day" value={date} maxDate={getToday()} onChange={setDate} />
      </View>
      <CollectionList date={date} />
    </FlowScreen>
  );
}
