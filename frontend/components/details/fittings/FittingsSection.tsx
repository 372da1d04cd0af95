import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionProps } from '@/components/details/types';
import { ChoiceScroller } from '@/components/ui/ChoiceScroller';
import { ChoiceTile } from '@/components/ui/ChoiceTile';
import { Divider } from '@/components/ui/Divider';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';
import { FITTINGS } from '@/domain/cabin/detailsView';
import type { Fitting } from '@/types/design';

import { BumperRailFields } from './BumperRailFields';
import { ControlPanelFields } from './ControlPanelFields';
import type { DrawingName } from './fittingDrawings';
import { FittingSwatch } from './FittingSwatch';
import { HandrailFields } from './HandrailFields';
import { LightFields } from './LightFields';
import { MirrorFields } from './MirrorFields';
import { TrimFields, TrimSwatch } from './TrimFields';

const PANELS: Record<Fitting, { label: string; drawing?: DrawingName; Fields: ComponentType<SectionProps> }> =
  {
    trim: { label: 'Trim', Fields: TrimFields },
    handrail: { label: 'Handrail', drawing: 'roundHandrail', Fields: HandrailFields },
    mirror: { label: 'Mirror', drawing: 'halfMirror', Fields: MirrorFields },
    bumperRail: { label: 'Bumpers', drawing: 'twoBumperRails', Fields: BumperRailFields },
    controlPanel: { label: 'Controls', drawing: 'controlPlate', Fields: ControlPanelFields },
    light: { label: 'Light', drawing: 'warmLight', Fields: LightFields },
  };

interface FittingsSectionProps extends SectionProps {
  fitting: Fitting;
  onEditPart: (fitting: Fitting) => void;
}

/** Shows the choices of one fitting at a time. */
export function FittingsSection({ fitting, onEditPart, ...sectionProps }: FittingsSectionProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { cabin } = sectionProps.layout;
  const { Fields } = PANELS[fitting];

  return (
    <View style={styles.section}>
      <ChoiceScroller
        label="Fitting"
        style={styles.scroller}
        contentContainerStyle={[styles.fittings, isLargeText && styles.largeTextFittings]}
      >
        {FITTINGS.map((name) => {
          const { label, drawing } = PANELS[name];
          return (
            <ChoiceTile
              key={name}
              label={label}
              variant="roundSwatch"
              picture={
                drawing ? (
                  <FittingSwatch drawing={drawing} cabin={cabin} />
                ) : (
                  <TrimSwatch finish={cabin.trimFinish} />
                )
              }
              isSelected={name === fitting}
              onPress={() => onEditPart(name)}
            />
          );
        })}
      </ChoiceScroller>
      <Divider />
      <Fields {...sectionProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: -spacing.xs },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  fittings: { flexGrow: 1, justifyContent: 'space-between', gap: 2, paddingHorizontal: spacing.md },
  largeTextFittings: { gap: spacing.xl, paddingHorizontal: spacing.lg },
});
