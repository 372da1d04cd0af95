import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checklist, type ChecklistProps } from '@/components/accessibility/Checklist';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Sheet } from '@/components/ui/modals/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, tones } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAccessibilityChecklist } from '@/hooks/design/useAccessibilityChecklist';

/** Says what the floor size allows, and opens the whole checklist. */
export function AccessibilityEntry({ design, onChange }: ChecklistProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { standardName, summary, isSizeMet, items } = useAccessibilityChecklist(design);
  const { container, content } = tones[isSizeMet ? 'success' : 'warning'];
  const progress = `${standardName} checklist: ${items.filter(({ isMet }) => isMet).length} of ${items.length} met`;

  return (
    <>
      <Touchable
        aria-label={`${summary}. ${progress}`}
        onPress={() => setIsOpen(true)}
        style={[styles.entry, { backgroundColor: colors[container] }]}
      >
        <Icon name={isSizeMet ? 'checkmark-circle' : 'alert-circle'} size={22} color={content} />
        <View style={layoutStyles.fill}>
          <Text variant="label" color={content}>
            {summary}
          </Text>
          <Text variant="caption" color={content}>
            {progress}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color={content} />
      </Touchable>
      <Sheet title="Accessibility" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Checklist title="Standard" design={design} onChange={onChange} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
});
