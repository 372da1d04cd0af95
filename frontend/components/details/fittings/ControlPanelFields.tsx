import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SectionProps } from '@/components/details/types';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { radii, spacing } from '@/config/theme';
import { findWallDisabledReason } from '@/domain/cabin/disabledReasons';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { DesignValues } from '@/types/design';

import { UNSELECTED_TRIM_COLOR } from './FittingSwatch';
import { type StyleChoice, StyleField } from './StyleField';
import { WallField } from './WallField';

const STYLE_CHOICES: StyleChoice<DesignValues['controlPanelStyle']>[] = [
  { value: 'plate', label: 'Plate', drawing: 'controlPlate' },
  { value: 'fullHeight', label: 'Full height', drawing: 'fullHeightControls' },
];

export function ControlPanelFields({
  draft: { changeValues, getFieldProps },
  design,
  layout: { cabin },
}: SectionProps): ReactNode {
  const styles = useStyles();
  const borderColor = cabin.trimFinish?.baseColor ?? UNSELECTED_TRIM_COLOR;

  return (
    <>
      <StyleField
        label="Control panel style"
        choices={STYLE_CHOICES}
        value={cabin.controlPanelStyle}
        cabin={cabin}
        onChange={(controlPanelStyle) => changeValues({ controlPanelStyle })}
      />
      <WallField
        label="Side"
        annotation="As you walk in"
        walls={['left', 'right']}
        selectedWalls={[cabin.controlPanelWall]}
        findDisabledReason={(controlPanelSide) =>
          findWallDisabledReason(design, 'controlPanel', controlPanelSide, { controlPanelSide })
        }
        onPress={(controlPanelSide) => changeValues({ controlPanelSide })}
      />
      <TextField
        {...getFieldProps('floorLabels')}
        label="Floor labels"
        annotation="Optional, lowest first"
        placeholder="For example B, G, 1-5"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {cabin.floorLabels && (
        <View
          accessible
          role="img"
          aria-label={`Floor buttons: ${cabin.floorLabels.join(', ')}`}
          style={styles.buttons}
        >
          {cabin.floorLabels.map((label, index) => (
            <View key={index} style={[styles.button, { borderColor }]}>
              <Text variant="captionStrong" color="onOverlay" maxFontSizeMultiplier={1}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    backgroundColor: colors.sceneBackground,
  },
}));
