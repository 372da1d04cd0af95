import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { HeaderSubtitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/config/theme';
import type { MaterialSource } from '@/domain/materials/materialForm';
import type { Choice } from '@/types/choice';

const SOURCE_CHOICES: Choice<MaterialSource>[] = [
  { value: 'photo', label: 'Photo' },
  { value: 'color', label: 'Plain colour' },
];

interface SourceHeaderProps {
  source: MaterialSource;
  onChange: (source: MaterialSource) => void;
}

export function SourceHeader({ source, onChange }: SourceHeaderProps): ReactNode {
  // A small phone has no room for the switch above a field, the footer and the keyboard.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const subtitle = source === 'photo' && <HeaderSubtitle>Step 1 of 2</HeaderSubtitle>;

  return (
    <>
      <ScreenHeader title="Your sample" subtitle={subtitle} exit="close" />
      {!isKeyboardVisible && (
        <View style={[layoutStyles.column, styles.switch]}>
          <SegmentedControl
            label="Type of sample"
            choices={SOURCE_CHOICES}
            value={source}
            isCompact
            onChange={onChange}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ switch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
