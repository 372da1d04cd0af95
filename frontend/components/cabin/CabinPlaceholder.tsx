import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';

/** Covers its parent until the first picture of a cabin is ready. The parent carries `aria-busy`. */
export function CabinPlaceholder(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Spinner color="onOverlay" />
      <Text variant="caption" color="onOverlay" align="center">
        Preparing your cabin…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.sm },
});
