import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChecklistRow } from '@/components/documents/ChecklistRow';
import { QueryList } from '@/components/query/QueryList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDocumentChecklist } from '@/hooks/documents/useDocuments';
import type { ChecklistItem } from '@/services/api/generated';

function ApprovalProgress({ items }: { items: ChecklistItem[] }): ReactNode {
  const requiredItems = items.filter((item) => item.isRequired);
  if (requiredItems.length === 0) {
    return null;
  }
  const approvedCount = requiredItems.filter((item) => item.status === 'approved').length;
  return (
    <View className="gap-2 px-4 pt-4">
      <Text variant="rowTitle">{`${approvedCount} of ${requiredItems.length} approved`}</Text>
      <ProgressBar fraction={approvedCount / requiredItems.length} label="Documents approved" />
    </View>
  );
}

export function DocumentChecklist({ header }: { header: ReactElement }): ReactNode {
  const query = useDocumentChecklist();
  return (
    <QueryList
      query={query}
      header={
        <>
          {header}
          <ApprovalProgress items={query.data ?? []} />
        </>
      }
      getKey={(item) => item.type}
      getSectionTitle={(item) =>
        item.isRequired ? 'Required for your courses' : 'Not required now'
      }
      renderItem={(item) => <ChecklistRow item={item} />}
      empty={{
        icon: FileText,
        title: 'No documents needed',
        description: 'What your courses require will be listed here.',
      }}
    />
  );
}
