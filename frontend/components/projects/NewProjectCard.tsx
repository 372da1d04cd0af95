import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/config/theme';

export function NewProjectCard({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Card aria-label="New project" onPress={onPress} style={styles.card}>
      <ListRow
        title="New project"
        subtitle="A cabin in four steps"
        leading={<IconTile icon="add" size={52} />}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 2 },
});
