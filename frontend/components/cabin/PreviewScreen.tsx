import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VisualizerHeader, type VisualizerHeaderProps } from '@/components/visualizer/VisualizerHeader';
import { sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** Includes the status bar. */
export function usePreviewHeaderHeight(): number {
  return useSafeAreaInsets().top + spacing.sm + sizes.touchTarget;
}

/** A screen whose header covers the top of a PreviewFormLayout. */
export function PreviewScreen({
  children,
  ...headerProps
}: PropsWithChildren<VisualizerHeaderProps>): ReactNode {
  const styles = useStyles();

  return (
    <View role="main" style={styles.screen}>
      <View style={styles.header}>
        <VisualizerHeader {...headerProps} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { position: 'absolute', width: '100%', zIndex: 1 },
}));
