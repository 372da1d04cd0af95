import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SectionProps } from '@/components/details/types';
import { TrolleyPictogram } from '@/components/pictograms/TrolleyPictogram';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { DesignValues } from '@/types/design';

import { type StyleChoice, StyleField } from './StyleField';

const COUNT_CHOICES: StyleChoice<DesignValues['bumperRailCount']>[] = [
  { value: 0, label: 'None', drawing: 'bareWall' },
  { value: 1, label: 'One row', drawing: 'oneBumperRail' },
  { value: 2, label: 'Two rows', drawing: 'twoBumperRails' },
];

export function BumperRailFields({ draft, layout }: SectionProps): ReactNode {
  const styles = useStyles();

  return (
    <>
      <StyleField
        label="Bumper rails"
        choices={COUNT_CHOICES}
        value={draft.values.bumperRailCount}
        cabin={layout.cabin}
        onChange={(bumperRailCount) => draft.changeValues({ bumperRailCount })}
      />
      <View style={styles.note}>
        <TrolleyPictogram />
        <Text variant="caption" color="onSurfaceVariant" style={layoutStyles.fill}>
          They protect the walls from trolleys and beds, and run along every wall without a door.
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
