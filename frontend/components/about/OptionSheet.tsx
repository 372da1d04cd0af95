import type { ReactNode } from 'react';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { isMaterialSurface, isOwnMaterial } from '@/domain/materials/ownMaterials';
import type { CatalogOption } from '@/types/api';
import type { CabinDesign } from '@/types/design';

import { AboutSheet } from './AboutSheet';
import { FactList } from './FactList';
import { OwnMaterialSheet } from './OwnMaterialSheet';
import { ScaledSwatch } from './ScaledSwatch';

// A door or a ceiling is a construction that its texture does not show.
const CAMERA_PRESETS = { door: 'entrance', ceiling: 'ceilingUp' } as const;

interface OptionSheetProps extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  option: CatalogOption;
  /** For a door or a ceiling, a cabin that has `option`. */
  design: CabinDesign;
}

export function OptionSheet({ option, design, ...modalProps }: OptionSheetProps): ReactNode {
  if (isOwnMaterial(option)) {
    return <OwnMaterialSheet {...modalProps} material={option} />;
  }
  const picture = isMaterialSurface(option.surface) ? (
    <ScaledSwatch source={option} />
  ) : (
    <CabinSnapshot design={design} preset={CAMERA_PRESETS[option.surface]} style={layoutStyles.fill} />
  );

  return (
    <AboutSheet {...modalProps} name={option.name} description={option.description} picture={picture}>
      <FactList option={option} />
    </AboutSheet>
  );
}
