import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';

// A narrower window fits both labels in one row only without the icon.
const MIN_WIDTH_FOR_ICON_POINTS = 360;

interface SummaryFooterProps {
  secondaryAction?: { label: string; onPress: () => void };
  isExporting: boolean;
  onExport: () => void;
}

export function SummaryFooter({ secondaryAction, isExporting, onExport }: SummaryFooterProps): ReactNode {
  const isLargeText = useIsLargeText();
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON_POINTS && !isLargeText;
  const buttonStyle = [styles.button, isLargeText && styles.equalWidth];

  return (
    <Footer>
      <View style={styles.row}>
        {secondaryAction && <Button {...secondaryAction} variant="outlined" style={buttonStyle} />}
        <Button
          label="Export PDF"
          icon={hasIcon ? 'share-outline' : undefined}
          isLoading={isExporting}
          onPress={onExport}
          style={buttonStyle}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  equalWidth: { flexBasis: 0, paddingHorizontal: spacing.sm },
});
