import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { getWheelchairGuidance, WHEELCHAIR_DISCLAIMER } from '@/domain/cabin/wheelchairGuidance';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { SummaryCard } from './SummaryCard';

export function WheelchairCard({ design, units }: { design: CabinDesign; units: LengthUnits }): ReactNode {
  const { isSizeReached, title, description, notes } = getWheelchairGuidance(design, units);

  return (
    <SummaryCard
      title="Wheelchair access"
      icon="accessibility-outline"
      tone={isSizeReached ? 'primary' : 'warning'}
    >
      <View accessible>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {notes.map((note) => (
        <Banner key={note} tone="warning" icon="information-circle-outline" message={note} />
      ))}
      <Text variant="caption" color="onSurfaceMuted">
        {WHEELCHAIR_DISCLAIMER}
      </Text>
    </SummaryCard>
  );
}
