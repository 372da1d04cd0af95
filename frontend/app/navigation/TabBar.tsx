import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnreadDot } from '@/components/support/UnreadDot';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/config/theme';
import { useUnreadCounts } from '@/hooks/tickets/useUnreadTickets';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { TabParamList } from '@/types/navigation';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Projects: { label: 'My Projects', icon: 'albums-outline', selectedIcon: 'albums' },
  Support: { label: 'Support', icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  Staff: { label: 'Staff', icon: 'shield-checkmark-outline', selectedIcon: 'shield-checkmark' },
  Profile: { label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
};

// Four labels share a 320-point width.
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { ownCount, queueCount } = useUnreadCounts();
  const unreadCounts: Record<string, number> = { Support: ownCount, Staff: queueCount };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const { label, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceMuted';
          const unreadCount = unreadCounts[route.name] ?? 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
                {unreadCount > 0 && <UnreadDot style={styles.unreadDot} />}
              </View>
              <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.surfaceVariant, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
  indicator: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  unreadDot: { position: 'absolute', top: 0, right: 6, backgroundColor: colors.error },
  label: { fontSize: 11 },
}));
