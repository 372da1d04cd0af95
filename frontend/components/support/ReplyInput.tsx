import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedTextInput } from '@/components/ui/ThemedTextInput';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { sizes, spacing, typography } from '@/config/theme';
import type { ReplyDraft } from '@/hooks/tickets/useReplyDraft';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

// Longer text scrolls inside the input.
const MAX_LINE_COUNT = 4;
const MAX_LARGE_TEXT_LINE_COUNT = 2;
const VERTICAL_INSETS_POINTS = sizes.touchTarget - typography.body.lineHeight;

/** The attach button, the text input and the send button. */
export function ReplyInput({ draft, isDisabled }: { draft: ReplyDraft; isDisabled: boolean }): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { attachments, isFull, addAttachment } = draft.attachmentDraft;
  // The server accepts no message without text.
  const fullPrompt = attachments.length > 0 ? 'Add a message' : 'Write a reply';
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? MAX_LARGE_TEXT_LINE_COUNT : MAX_LINE_COUNT;
  const prompt = isLargeText ? 'Message' : fullPrompt;
  // A height and not `numberOfLines`, which Android does not apply correctly when it changes.
  const fontScale = useFontScale();
  const lineCount = draft.text === '' ? 1 : maxLineCount;
  const maxHeight = lineCount * typography.body.lineHeight * fontScale + VERTICAL_INSETS_POINTS;

  return (
    <View style={styles.row}>
      <IconButton
        icon="image-outline"
        label="Add image"
        variant="muted"
        isDisabled={isDisabled || isFull || draft.isSending}
        onPress={() => setIsPicking(true)}
        style={styles.attachButton}
      />
      <ThemedTextInput
        aria-label="Reply"
        aria-disabled={isDisabled}
        readOnly={isDisabled}
        multiline
        placeholder={isDisabled ? 'Closed' : prompt}
        value={draft.text}
        // `readOnly` would take the focus and close the keyboard after every reply.
        onChangeText={draft.isSending ? undefined : draft.changeText}
        style={[styles.input, isDisabled && styles.disabledInput, { maxHeight }]}
      />
      <IconButton
        icon="arrow-up"
        label="Send reply"
        variant="primary"
        isDisabled={isDisabled || !draft.isValid}
        isLoading={draft.isSending}
        onPress={draft.sendReply}
      />
      <ImagePickerSheet
        isVisible={isPicking}
        purpose="ticketAttachment"
        onClose={() => setIsPicking(false)}
        onPicked={addAttachment}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  // The button has no visible outline, so its own padding separates it from the input.
  attachButton: { marginHorizontal: -spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    marginHorizontal: 0,
    paddingHorizontal: spacing.md,
    paddingTop: 9,
    paddingBottom: 9,
    lineHeight: typography.body.lineHeight,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  disabledInput: { borderColor: colors.divider, backgroundColor: colors.surfaceVariant },
}));
