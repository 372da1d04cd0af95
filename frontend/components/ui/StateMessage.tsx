import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/config/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateMessageProps {
  icon?: IconName;
  tone?: Tone;
  artwork?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** A centered empty, no-results or error state with its next action. */
export function StateMessage({ icon, tone, artwork, title, message, action }: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      {artwork}
      {icon && <IconTile icon={icon} tone={tone} size={72} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.sm },
  action: { width: '100%', maxWidth: 310 },
});
