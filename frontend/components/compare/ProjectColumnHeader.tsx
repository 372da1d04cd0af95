import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/config/theme';
import type { Project } from '@/types/api';

/** Names a column of the comparison, and opens that project's Summary. */
export function ProjectColumnHeader({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={`Summary of ${project.name}`}
      onPress={() => navigation.navigate('Summary', { projectId: project.id })}
      style={styles.header}
    >
      <Text
        variant="subtitle"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.name}
      >
        {project.name}
      </Text>
      <Icon name="chevron-forward" size={16} color="onSurfaceMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  name: { flexShrink: 1, fontSize: 16, lineHeight: 20 },
});
