import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StudentSearch } from '@/components/front-desk/StudentSearch';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { IconButton } from '@/components/ui/IconButton';

export default function FrontDeskScreen(): ReactNode {
  return (
    <FlowScreen
      overline="Admin"
      title="Front desk"
      action={
        <IconButton
          icon={UserPlus}
          label="New student"
          onPress={() => router.push('/admin/students/new')}
        />
      }
    >
      <StudentSearch />
    </FlowScreen>
  );
}
