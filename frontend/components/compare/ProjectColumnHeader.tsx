import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineIcon } from '@/components/ui/InlineIcon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { sizes, spacing } from '@/config/theme';
import type { ComparedProject } from '@/hooks/documents/useProposalExport';

interface ProjectColumnHeaderProps {
  column: ComparedProject;
  /** The number on the column's picture, which a stacked header is not below. */
  number: number;
  mass: string | undefined;
}

/** Names a column of the comparison, and opens that project's Summary. */
export function ProjectColumnHeader({
  column: { projectId, projectName },
  number,
  mass,
}: ProjectColumnHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isStacked = useIsLargeText();

  return (
    <Touchable
      aria-label={`Summary of ${projectName}`}
      onPress={() => navigation.navigate('Summary', { projectId })}
      style={[styles.header, !isStacked && layoutStyles.fill]}
    >
      <Text variant="label" numberOfLines={3}>
        {isStacked ? `${number}. ${projectName}` : projectName}
      </Text>
      <View style={styles.caption}>
        <Text variant="caption" color="onSurfaceMuted" style={styles.mass}>
          {mass}
        </Text>
        <InlineIcon name="chevron-forward" size={13} color="onSurfaceMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: 'space-between', paddingBottom: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  mass: { flexShrink: 1 },
});
