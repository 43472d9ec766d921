import type { ReactNode } from 'react';
import { ContactChange } from '@/components/profile/ContactChange';

export default function MobileScreen(): ReactNode {
  return <ContactChange kind="mobile" />;
}
