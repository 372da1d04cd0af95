import type { CabinLayout } from '@/domain/cabinLayout/types';
import type { CabinDetailsDraft } from '@/hooks/design/useCabinDetailsDraft';
import type { CabinDesign } from '@/types/design';

export interface SectionProps {
  draft: CabinDetailsDraft;
  design: CabinDesign;
  /** The layout of `design`. Choices show its buildable cabin, so they agree with the 3D view. */
  layout: CabinLayout;
}
