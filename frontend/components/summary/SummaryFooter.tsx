import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { spacing } from '@/config/theme';

// A narrower window fits both labels in one row only without the icon.
const MIN_WIDTH_FOR_ICON_POINTS = 360;

interface SummaryFooterProps {
  secondaryAction?: { label: string; onPress: () => void };
  isExporting: boolean;
  onExport: () => void;
}

export function SummaryFooter({ secondaryAction, isExporting, onExport }: SummaryFooterProps): ReactNode {
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON_POINTS;

  return (
    <Footer>
      <View style={styles.row}>
        {secondaryAction && <Button {...secondaryAction} variant="outlined" style={styles.button} />}
        <Button
          label="Export PDF"
          icon={hasIcon ? 'share-outline' : undefined}
          isLoading={isExporting}
          onPress={onExport}
          style={styles.button}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
