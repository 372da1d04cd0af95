import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { listOptionFacts, type OptionFact, PRICE_BAND_LABELS } from '@/domain/materials/optionFacts';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CatalogOption } from '@/types/api';

const FACT_ICONS: Record<OptionFact['field'], IconName> = {
  code: 'pricetag-outline',
  thicknessMm: 'layers-outline',
  massKgPerM2: 'barbell-outline',
  fireClass: 'flame-outline',
  priceBand: 'wallet-outline',
};

function PriceMeter({ priceBand }: { priceBand: number }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.meter}>
      {PRICE_BAND_LABELS.map((label, index) => (
        <View key={label} style={[styles.segment, index < priceBand && styles.filledSegment]} />
      ))}
    </View>
  );
}

export function FactList({ option }: { option: CatalogOption }): ReactNode {
  const styles = useStyles();
  const facts = listOptionFacts(option, usePreferences().units);

  if (facts.length === 0) {
    return null;
  }
  return (
    <View>
      <DividedRows>
        {facts.map(({ field, label, value }) => (
          <View key={field} accessible style={styles.row}>
            <View style={styles.cell}>
              <Icon name={FACT_ICONS[field]} color="onSurfaceMuted" />
              <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
                {label}
              </Text>
            </View>
            <View style={styles.cell}>
              {field === 'priceBand' && <PriceMeter priceBand={option.priceBand ?? 0} />}
              <Text variant="label" style={styles.text}>
                {value}
              </Text>
            </View>
          </View>
        ))}
      </DividedRows>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  cell: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1, fontSize: 14 },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { width: 16, height: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  filledSegment: { backgroundColor: colors.onSurface },
}));
