import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SyncStatusLabel } from '@/components/projects/SyncStatusLabel';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Project } from '@/types/api';

export function WizardHeader({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(project.id);

  return (
    <ScreenHeader
      exit="close"
      title={project.name}
      subtitle={<SyncStatusLabel status={syncStatus} style={styles.status} />}
      action={
        <IconButton
          icon="options-outline"
          label="Cabin details"
          onPress={() => navigation.navigate('CabinDetails', { projectId: project.id })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'center' } });
