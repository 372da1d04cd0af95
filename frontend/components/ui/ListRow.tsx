import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Like `value`, it wraps below a title that needs the width. `trailing` does not. */
  badge?: ReactNode;
  /** Ignored with large text, which needs the width. */
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio button with this state. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={36} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="subtitle" color={isDestructive ? 'error' : 'onSurface'} style={styles.title}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="onSurfaceMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="onSurfaceMuted">{value}</Text>}
        {badge}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  title: { fontSize: 16 },
});
