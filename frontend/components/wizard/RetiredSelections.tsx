import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { listSurfaceParts } from '@/domain/design/designParts';
import { isOwnMaterial } from '@/domain/materials/ownMaterials';
import type { Surface } from '@/types/api';
import type { CabinDesign } from '@/types/design';

/** Names the options of `surface` that the design uses and the grid no longer offers. */
export function RetiredSelections({ design, surface }: { design: CabinDesign; surface: Surface }): ReactNode {
  const selections = compact(listSurfaceParts(design).map((part) => part.getOption(design)));

  return uniqBy(selections, 'id')
    .filter((option) => option.surface === surface && !option.active)
    .map((option) => (
      <View key={option.id} style={styles.row}>
        <Text variant="captionStrong">{option.name}</Text>
        {isOwnMaterial(option) ? (
          <Badge label="Removed from your samples" tone="neutral" />
        ) : (
          <Badge label="Discontinued" tone="warning" />
        )}
      </View>
    ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginHorizontal: spacing.lg,
  },
});
