import type { ReactNode } from 'react';
import { ContactChange } from '@/components/profile/ContactChange';

export default function EmailScreen(): ReactNode {
  return <ContactChange kind="email" />;
}
