import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { resolveDesign } from '@/domain/design/resolveDesign';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { CabinDesign, DesignValues } from '@/types/design';

/** The result keeps its identity until the design changes, so a rename or a refetch renders no frame. */
export function useCabinDesign(values: DesignValues | undefined): CabinDesign | undefined {
  const { catalog } = useCatalog();
  const resolvedDesign = values && catalog && resolveDesign(values, catalog);
  const [previousDesign, setPreviousDesign] = useState(resolvedDesign);

  const design = replaceEqualDeep(previousDesign, resolvedDesign);
  if (design !== previousDesign) {
    setPreviousDesign(design);
  }
  return design;
}
