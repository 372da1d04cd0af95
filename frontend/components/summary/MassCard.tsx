import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import type { SurfaceRow } from '@/domain/quotation/finishSchedule';
import { estimateFinishMass } from '@/domain/quotation/massEstimate';
import { formatSurfaceArea, formatMass } from '@/domain/quotation/quantities';
import type { LengthUnits } from '@/types/design';

import { SummaryCard } from './SummaryCard';
import { ValueRow } from './ValueRow';

export function MassCard({ surfaces, units }: { surfaces: SurfaceRow[]; units: LengthUnits }): ReactNode {
  const { total, note } = estimateFinishMass(surfaces, units);

  return (
    <SummaryCard title="Estimated finish mass" icon="barbell-outline">
      {surfaces.map(({ part, label, areaM2, massKg }) => (
        <ValueRow
          key={part}
          label={`${label} · ${formatSurfaceArea(areaM2, units)}`}
          value={massKg === null ? 'Not included' : formatMass(massKg, units)}
        />
      ))}
      <Divider />
      {total !== null && <ValueRow label="Total" value={total} isTotal />}
      <Text variant="caption" color="onSurfaceMuted">
        {note}
      </Text>
    </SummaryCard>
  );
}
