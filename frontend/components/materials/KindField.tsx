import type { ReactNode } from 'react';

import { TileField } from '@/components/ui/TileField';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { KIND_CHOICES, type MaterialKind } from '@/domain/materials/materialForm';
import type { MaterialAppearance } from '@/domain/materials/materialPreview';
import type { MaterialSurface } from '@/domain/materials/ownMaterials';

import { KindSwatch } from './KindSwatch';

const NARROW_COLUMN_COUNT = 3;

interface KindFieldProps {
  surface: MaterialSurface;
  appearance: MaterialAppearance;
  onChange: (kind: MaterialKind) => void;
}

export function KindField({ surface, appearance, onChange }: KindFieldProps): ReactNode {
  const isNarrow = useIsNarrowWindow();

  return (
    <TileField
      label="Kind of material"
      annotation="Sets the shine"
      variant="roundSwatch"
      columnCount={isNarrow ? NARROW_COLUMN_COUNT : undefined}
      tiles={KIND_CHOICES[surface].map(({ value, label }) => ({
        label,
        picture: <KindSwatch kind={value} appearance={appearance} />,
        isSelected: value === appearance.material,
        onPress: () => onChange(value),
      }))}
    />
  );
}
