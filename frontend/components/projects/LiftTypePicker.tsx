import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiftTypePictogram } from '@/components/pictograms/LiftTypePictogram';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Field } from '@/components/ui/Field';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatFloorSize } from '@/domain/cabin/cabinSize';
import type { LiftType, LiftTypeId } from '@/domain/cabin/sizePresets';

interface LiftTypePickerProps {
  liftTypes: LiftType[];
  selectedId: LiftTypeId;
  onSelect: (id: LiftTypeId) => void;
}

export function LiftTypePicker({ liftTypes, selectedId, onSelect }: LiftTypePickerProps): ReactNode {
  const { units } = usePreferences();
  const flexBasis = useIsLargeText() ? '100%' : '40%';

  return (
    <Field label="Type of lift" annotation="You can change the size later">
      <View role="radiogroup" aria-label="Type of lift" style={styles.grid}>
        {liftTypes.map((liftType) => (
          <ChoiceCard
            key={liftType.id}
            label={liftType.name}
            description={formatFloorSize(liftType.values, units)}
            isSelected={liftType.id === selectedId}
            onPress={() => onSelect(liftType.id)}
            style={{ flexGrow: 1, flexBasis }}
          >
            <LiftTypePictogram liftType={liftType} isSelected={liftType.id === selectedId} />
          </ChoiceCard>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
