import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';
import type { Choice, ChoiceProps } from '@/types/choice';
import type { DetailsSection } from '@/types/design';

const SECTION_CHOICES: Choice<DetailsSection>[] = [
  { value: 'size', label: 'Size' },
  { value: 'entrances', label: 'Entrances' },
  { value: 'fittings', label: 'Fittings' },
  { value: 'notes', label: 'Notes' },
];

/** With large text it scrolls, because a second row would push the section's fields out of view. */
export function SectionPicker(props: Pick<ChoiceProps<DetailsSection>, 'value' | 'onChange'>): ReactNode {
  const choiceProps = { label: 'Section', choices: SECTION_CHOICES, ...props };

  return useIsLargeText() ? (
    <View style={styles.chips}>
      <ChipRow {...choiceProps} isOnSurface />
    </View>
  ) : (
    <SegmentedControl {...choiceProps} isCompact />
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs } });
