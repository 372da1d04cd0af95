import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/config/theme';
import { listJobDetails } from '@/domain/projects/jobDetails';
import type { JobDetails } from '@/types/documentRecord';

import { SummaryCard } from './SummaryCard';

export function JobCard({ job, onEdit }: { job: JobDetails; onEdit?: () => void }): ReactNode {
  const isLargeText = useIsLargeText();
  const details = listJobDetails(job);

  if (details.length === 0) {
    return (
      onEdit && (
        <ListGroup>
          <ListRow
            icon="briefcase-outline"
            title="Add job details"
            subtitle="Client, site and quantities"
            hasChevron
            onPress={onEdit}
          />
        </ListGroup>
      )
    );
  }
  return (
    <SummaryCard title="Job details" onEdit={onEdit}>
      <View style={styles.grid}>
        {details.map(({ label, value }) => (
          <View key={label} accessible style={isLargeText ? styles.fullWidth : styles.halfWidth}>
            <Text variant="caption" color="onSurfaceMuted">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  fullWidth: { width: '100%' },
  halfWidth: { width: '48%' },
});
