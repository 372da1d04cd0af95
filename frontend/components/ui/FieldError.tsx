import { type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography } from '@/config/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { ErrorViewsContext } from './ErrorScroller';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  const lineHeight = typography.caption.lineHeight * useFontScale();
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (message && view) {
      errorViews?.add(view);
      return () => void errorViews?.delete(view);
    }
  }, [errorViews, message]);

  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} accessible role="alert" style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <InlineIcon name="alert-circle" size={18} color="error" />
      </View>
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
