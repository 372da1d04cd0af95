import type { CatalogOption } from '@/types/api';

import type { SelectionStatus } from './types';

export function getSelectionStatus(option: Pick<CatalogOption, 'material'> | null): SelectionStatus {
  if (!option) {
    return 'unselected';
  }
  return option.material === 'existing' ? 'existing' : 'selected';
}
