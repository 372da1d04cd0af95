import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { spacing } from '@/config/theme';

import { DiscardDialog } from './DiscardDialog';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { SheetPanel } from './SheetPanel';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useSheetBottomPadding } from './useSheetBottomPadding';

interface SheetProps extends ModalProps {
  title: string;
  /** Fills an edge-to-edge frame above the title. */
  picture?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling and margins to the children, such as a FlashList. */
  isFullHeight?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

export function Sheet({
  title,
  picture,
  footer,
  isFullHeight = false,
  hasUnsavedChanges = false,
  onClose,
  children,
  ...modalProps
}: PropsWithChildren<SheetProps>): ReactNode {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useSheetBottomPadding();
  const { requestClose, discardDialogProps } = useDiscardConfirmation(hasUnsavedChanges, onClose);

  return (
    <ModalLayer
      {...modalProps}
      label={title}
      onClose={requestClose}
      style={[styles.layer, { paddingTop: top + spacing.md }]}
    >
      <SheetPanel title={title} picture={picture} isFullHeight={isFullHeight} onClose={requestClose}>
        {isFullHeight ? (
          children
        ) : (
          <FormScrollView contentContainerStyle={[styles.content, !footer && { paddingBottom }]}>
            {children}
          </FormScrollView>
        )}
        {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      </SheetPanel>
      <DiscardDialog {...discardDialogProps} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
