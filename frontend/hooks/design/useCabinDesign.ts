import { resolveDesign } from '@/domain/design/resolveDesign';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useStableValue } from '@/hooks/ui/useStableValue';
import type { CabinDesign, DesignValues } from '@/types/design';

/** The result keeps its identity until the design changes, so a rename or a refetch renders no frame. */
export function useCabinDesign(values: DesignValues | undefined): CabinDesign | undefined {
  const { catalog } = useCatalog();
  return useStableValue(values && catalog && resolveDesign(values, catalog));
}
