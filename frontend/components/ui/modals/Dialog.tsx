import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { useIsLargeText } from '../useIsLargeText';
import { ModalLayer, type ModalProps } from './ModalLayer';

export interface DialogProps extends ModalProps {
  title: string;
  message?: string;
  /** A failure of the confirmed action. It is shown inline because toasts render beneath modals. */
  error?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirming?: boolean;
  onConfirm: () => void;
  /** Called by the cancel button. Defaults to `onClose`. */
  onCancel?: () => void;
}

export function Dialog({
  title,
  message,
  error,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirming = false,
  onConfirm,
  onCancel,
  children,
  ...modalProps
}: PropsWithChildren<DialogProps>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  const actions = (
    <>
      <FieldError message={error} />
      <View style={styles.buttons}>
        <Button
          label={cancelLabel}
          variant="outlined"
          isDisabled={isConfirming}
          onPress={onCancel ?? modalProps.onClose}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isConfirming}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <ModalLayer
      {...modalProps}
      label={title}
      isBusy={isConfirming}
      style={[styles.layer, { marginTop: top }]}
    >
      <View style={[styles.dialog, isLargeText && styles.largeTextDialog]}>
        <FormScrollView
          bounces={false}
          contentContainerStyle={[styles.content, isLargeText && styles.largeTextContent]}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
          {children}
          {/* Fixed buttons would hide the end of a large message, which says what is lost. */}
          {isLargeText && actions}
        </FormScrollView>
        {!isLargeText && actions}
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // The padding scrolls, so that a line that is cut at the edge shows that there is more.
  largeTextDialog: { padding: 0, overflow: 'hidden', borderRadius: radii.card },
  largeTextContent: { padding: spacing.lg },
  content: { gap: spacing.md },
  buttons: { marginTop: spacing.sm, flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.lg },
}));
