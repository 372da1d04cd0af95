import type { CatalogOption } from '@/types/api';

export interface MaterialModalProps {
  material: CatalogOption;
  isVisible: boolean;
  onClose: () => void;
}
