import compact from 'lodash/compact';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { DesignPlaceholder } from '@/components/summary/DesignPlaceholder';
import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { ValueRow } from '@/components/summary/ValueRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { Sheet } from '@/components/ui/modals/Sheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { radii } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { listCabinDetails } from '@/domain/cabin/cabinDetails';
import { CAMERA_PRESET_CHOICES } from '@/domain/design/designLabels';
import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';
import { useLinkedDesign } from '@/hooks/tickets/useLinkedDesign';
import type { Project } from '@/types/api';
import type { CameraPreset } from '@/types/design';

// A small phone's sheet has room for three segments.
const VIEW_CHOICES = CAMERA_PRESET_CHOICES.filter(({ value }) => value !== 'inside');

interface LinkedProjectProps {
  ticketId: string;
  project: Project;
}

function ProjectDesign({ ticketId, project }: LinkedProjectProps): ReactNode {
  const { units } = usePreferences();
  const { design, error, retry } = useLinkedDesign(ticketId, project);
  const [preset, setPreset] = useState<CameraPreset>('corner');

  if (!design) {
    return error ? (
      <ErrorState title="We couldn't load this design" error={error} onRetry={retry} />
    ) : (
      <DesignPlaceholder />
    );
  }
  return (
    <>
      <CabinSnapshot design={design} preset={preset} style={styles.snapshot} />
      <SegmentedControl label="View" choices={VIEW_CHOICES} value={preset} onChange={setPreset} />
      <View>
        {buildFinishSchedule(design, units).surfaces.map((row) => (
          <ListRow
            key={row.part}
            leading={<SurfaceSwatch row={row} design={design} style={styles.swatch} />}
            title={row.name}
            subtitle={compact([row.label, row.code, row.finish, row.isDiscontinued && 'Discontinued']).join(
              ' · ',
            )}
          />
        ))}
      </View>
      <Field label="Size & fittings">
        {listCabinDetails(design, units).map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
      </Field>
      {project.notes !== '' && (
        <Field label="Notes">
          <Text selectable>{project.notes}</Text>
        </Field>
      )}
    </>
  );
}

/** An agent's read-only view of the project that a ticket links. */
export function LinkedProjectSheet({
  ticketId,
  project,
  ...modalProps
}: ModalProps & LinkedProjectProps): ReactNode {
  return (
    <Sheet {...modalProps} title={project.name}>
      <ProjectDesign ticketId={ticketId} project={project} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  snapshot: { aspectRatio: 5 / 4, borderRadius: radii.card },
  swatch: { width: 44, height: 44, borderRadius: radii.small },
});
