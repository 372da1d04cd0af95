import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SyncStatusLabel } from '@/components/projects/SyncStatusLabel';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSyncStatus } from '@/hooks/projects/useSyncStatus';

function SyncSubtitle({ projectId }: { projectId: string }): ReactNode {
  return <SyncStatusLabel status={useSyncStatus(projectId)} style={styles.status} />;
}

export const WizardHeader = memo(function WizardHeader({
  projectId,
  name,
}: {
  projectId: string;
  name: string;
}): ReactNode {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      exit="close"
      title={name}
      subtitle={<SyncSubtitle projectId={projectId} />}
      action={
        <IconButton
          icon="options-outline"
          label="Cabin details"
          onPress={() => navigation.navigate('CabinDetails', { projectId })}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ status: { justifyContent: 'center' } });
