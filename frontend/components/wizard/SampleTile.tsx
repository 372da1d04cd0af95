import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SelectableTile } from '@/components/ui/SelectableTile';
import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Size } from '@/types/size';

/** The tile that starts a new own material. */
export const SampleTile = memo(function SampleTile(props: Size & { onPress: () => void }): ReactNode {
  const styles = useStyles();

  return (
    <SelectableTile {...props} label="Your sample">
      <View style={styles.outline}>
        <Icon name="camera-outline" size={24} color="onPrimaryContainer" />
      </View>
    </SelectableTile>
  );
});

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
