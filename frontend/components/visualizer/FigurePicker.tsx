import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FigurePictogram } from '@/components/pictograms/FigurePictogram';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { spacing } from '@/config/theme';
import type { Choice } from '@/types/choice';
import type { ScaleFigure } from '@/types/design';

import { OverlayRadioGroup } from './OverlayRadioGroup';

const FIGURE_CHOICES: Choice<ScaleFigure | undefined>[] = [
  { value: undefined, label: 'No figure' },
  { value: 'person', label: 'Person' },
  { value: 'wheelchair', label: 'Wheelchair' },
];

interface FigurePickerProps {
  value: ScaleFigure | undefined;
  onChange: (figure: ScaleFigure | undefined) => void;
}

export function FigurePicker({ value, onChange }: FigurePickerProps): ReactNode {
  const isNarrow = useIsNarrowWindow();

  return (
    <OverlayRadioGroup
      label="Scale"
      choices={FIGURE_CHOICES}
      value={value}
      onChange={onChange}
      renderChoice={(choice, color) => <FigurePictogram figure={choice.value} color={color} />}
    >
      {!isNarrow && <OverlayLabel style={styles.label}>Scale</OverlayLabel>}
    </OverlayRadioGroup>
  );
}

const styles = StyleSheet.create({ label: { marginStart: spacing.md, marginEnd: spacing.sm } });
