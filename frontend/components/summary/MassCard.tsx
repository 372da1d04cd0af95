import { type ReactNode, useState } from 'react';

import { Divider } from '@/components/ui/Divider';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/modals/Sheet';
import { Text } from '@/components/ui/Text';
import type { SurfaceRow } from '@/domain/quotation/finishSchedule';
import { estimateFinishMass, isMassPartial } from '@/domain/quotation/massEstimate';
import { formatSurfaceArea, formatMass } from '@/domain/quotation/quantities';
import type { LengthUnits } from '@/types/design';

import { ValueRow } from './ValueRow';

export function MassCard({ surfaces, units }: { surfaces: SurfaceRow[]; units: LengthUnits }): ReactNode {
  const [isBreakdownVisible, setIsBreakdownVisible] = useState(false);
  const { total, note } = estimateFinishMass(surfaces, units);

  if (total === null) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          title="Finish mass"
          subtitle={isMassPartial(surfaces) ? 'Partial estimate for one cabin' : 'Estimate for one cabin'}
          badge={<Text variant="title">{total}</Text>}
          hasChevron
          onPress={() => setIsBreakdownVisible(true)}
        />
      </ListGroup>
      <Sheet
        title="Estimated finish mass"
        isVisible={isBreakdownVisible}
        onClose={() => setIsBreakdownVisible(false)}
      >
        {surfaces.map(({ part, label, areaM2, massKg, isExisting }) => (
          <ValueRow
            key={part}
            label={`${label} · ${isExisting ? 'Existing' : formatSurfaceArea(areaM2, units)}`}
            value={massKg === null ? 'Not included' : formatMass(massKg, units)}
          />
        ))}
        <Divider />
        <ValueRow label="Total" value={total} isTotal />
        <Text variant="caption" color="onSurfaceMuted">
          {note}
        </Text>
      </Sheet>
    </>
  );
}
