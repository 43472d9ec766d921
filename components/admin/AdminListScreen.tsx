import { router, type Href } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';

interface AdminListScreenProps extends PropsWithChildren {
  title: string;
  createLabel: string;
  createHref: Href;
}

/** A list of records over a pinned button that opens the editor for a new one. */
export function AdminListScreen({
  title,
  createLabel,
  createHref,
  children,
}: AdminListScreenProps): ReactNode {
  return (
    <FlowScreen overline="Admin" title={title}>
      {children}
      <Footer>
        <Button label={createLabel} icon={Plus} onPress={() => router.push(createHref)} />
      </Footer>
    </FlowScreen>
  );
}
