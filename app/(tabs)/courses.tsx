import type { ReactNode } from 'react';
import { Catalogue } from '@/components/catalogue/Catalogue';

export default function CatalogueScreen(): ReactNode {
  return <Catalogue />;
}
