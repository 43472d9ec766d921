import { router } from 'expo-router';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import { SearchInput } from '@/components/ui/SearchInput';
import { CATEGORY_LABELS } from '@/constants/catalogueLabels';
import { useManagedCourses } from '@/hooks/admin/useManagedCatalogue';
import { searchCourses } from '@/utils/searchCourses';

export function ManagedCourseList(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useManagedCourses();
  return (
    <>
      <View className="px-4 pb-1 pt-4">
        <SearchInput label="Search by code or name" value={searchText} onChange={setSearchText} />
      </View>
      <QueryList
        query={query}
        items={query.data && searchCourses(query.data, searchText)}
        getKey={(course) => course.id}
        getSectionTitle={(course) => CATEGORY_LABELS[course.category]}
        renderItem={(course) => (
          <ListRow
            leading={<Metric value={course.durationDays} unit="day" />}
            overline={course.code}
            title={course.name}
            onPress={() => router.push(`/admin/courses/${course.id}`)}
          >
            {!course.active && <Badge label="Hidden" />}
          </ListRow>
        )}
        empty={{
          icon: ShipWheel,
          title: searchText ? 'No course matches' : 'No courses yet',
          description: 'Add a course below, or import a spreadsheet.',
          action: { label: 'Import courses', onPress: () => router.push('/admin/import') },
        }}
      />
    </>
  );
}
