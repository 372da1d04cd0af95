import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink';
import { DeleteAccountDialog } from '@/components/profile/DeleteAccountDialog';
import { DisplayNameDialog } from '@/components/profile/DisplayNameDialog';
import { PreferenceRow } from '@/components/profile/PreferenceRow';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { SignOutDialog } from '@/components/profile/SignOutDialog';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import type { AppearancePreference } from '@/services/preferences';
import type { Choice } from '@/types/choice';
import type { LengthUnits } from '@/types/design';

const APPEARANCE_CHOICES: Choice<AppearancePreference>[] = [
  { value: 'system', label: 'System', description: "Follows your phone's setting" },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const UNIT_CHOICES: Choice<LengthUnits>[] = [
  { value: 'millimeters', label: 'Millimetres' },
  { value: 'inches', label: 'Feet and inches' },
];

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { appearance, units, setAppearance, setUnits } = usePreferences();
  const [openDialog, setOpenDialog] = useState<'displayName' | 'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <NoConnectionBanner message="Account changes need a connection." />
        <ProfileSummary user={user} onEditName={() => setOpenDialog('displayName')} />
        <ListGroup>
          <ListRow
            title="Company details"
            subtitle={user.companyName || 'Your name and logo on documents'}
            icon="business-outline"
            hasChevron
            onPress={() => navigation.navigate('CompanyDetails')}
          />
        </ListGroup>
        <ListGroup>
          <PreferenceRow
            label="Appearance"
            icon="moon-outline"
            choices={APPEARANCE_CHOICES}
            value={appearance}
            onChange={setAppearance}
          />
          <PreferenceRow
            label="Units"
            icon="resize-outline"
            choices={UNIT_CHOICES}
            value={units}
            onChange={setUnits}
          />
        </ListGroup>
        <ListGroup>
          <ListRow title="Sign out" icon="log-out-outline" onPress={() => setOpenDialog('signOut')} />
          <ListRow
            title="Delete account"
            icon="trash-outline"
            isDestructive
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </ListGroup>
        <PrivacyPolicyLink />
        <Text variant="caption" color="onSurfaceMuted" align="center">
          Liftelier {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
      <DisplayNameDialog isVisible={openDialog === 'displayName'} onClose={closeDialog} />
      <SignOutDialog isVisible={openDialog === 'signOut'} onClose={closeDialog} />
      <DeleteAccountDialog isVisible={openDialog === 'deleteAccount'} onClose={closeDialog} />
    </Screen>
  );
}
