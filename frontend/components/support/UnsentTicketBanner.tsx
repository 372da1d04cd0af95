import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/config/theme';
import { useUnsentTicketName } from '@/hooks/tickets/useTicketDraft';

/** Leads back to a new ticket whose form was closed by a restart or an expired sign-in. */
export function UnsentTicketBanner(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draftName = useUnsentTicketName();

  if (draftName === undefined || !isFocused) {
    return null;
  }
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <Banner
        tone="primary"
        icon="create-outline"
        message="You have an unsent ticket."
        action={{ label: 'Continue', onPress: () => navigation.navigate('NewTicket', { draftName }) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
