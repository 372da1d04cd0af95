import type { ReactNode } from 'react';

import type { MaterialTarget } from '@/domain/materials/materialPreview';
import type { MaterialDraft } from '@/hooks/materials/useMaterialDraft';

export interface MaterialFormProps {
  target: MaterialTarget;
  draft: MaterialDraft;
  footer: ReactNode;
}
