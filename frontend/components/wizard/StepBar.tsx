import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import { SURFACE_LABELS } from '@/domain/design/designLabels';
import {
  findFirstIncompleteStep,
  hasSelection,
  WIZARD_STEPS,
  type WizardStep,
} from '@/domain/design/wizardSteps';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { DesignValues } from '@/types/design';

// Four labels and their ticks share a 320-point width.
const MAX_LABEL_SCALE = 1.15;

interface StepBarProps {
  values: DesignValues;
  currentStep: WizardStep;
  onOpenStep: (step: WizardStep) => void;
}

interface StepTabProps {
  step: WizardStep;
  isCurrent: boolean;
  isComplete: boolean;
  isFirstIncomplete: boolean;
  onOpen: (step: WizardStep) => void;
}

const StepTab = memo(function StepTab({
  step,
  isCurrent,
  isComplete,
  isFirstIncomplete,
  onOpen,
}: StepTabProps): ReactNode {
  const styles = useStyles();
  const label = SURFACE_LABELS[step.surface];
  const inactiveColor = isComplete ? 'onSurface' : 'onSurfaceMuted';

  return (
    <Touchable
      role="tab"
      aria-label={isComplete ? `${label}, complete` : label}
      aria-selected={isCurrent}
      disabled={!isComplete && !isCurrent && !isFirstIncomplete}
      onPress={() => onOpen(step)}
      style={styles.step}
    >
      <View style={[styles.track, (isComplete || isCurrent) && styles.filledTrack]} />
      <View style={styles.labelRow}>
        {isComplete && !isCurrent && <Icon name="checkmark-circle" size={15} color="success" />}
        <Text
          variant="captionStrong"
          color={isCurrent ? 'onPrimaryContainer' : inactiveColor}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

export function StepBar({ values, currentStep, onOpenStep }: StepBarProps): ReactNode {
  const styles = useStyles();
  const firstIncompleteStep = findFirstIncompleteStep(values);

  return (
    <View role="tablist" aria-label="Design steps" style={[layoutStyles.column, styles.bar]}>
      {WIZARD_STEPS.map((step) => (
        <StepTab
          key={step.surface}
          step={step}
          isCurrent={step === currentStep}
          isComplete={hasSelection(values, step.surface)}
          isFirstIncomplete={step === firstIncompleteStep}
          onOpen={onOpenStep}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 6, marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
  step: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 6 },
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.divider },
  filledTrack: { backgroundColor: colors.primary },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
