import type { ReactNode } from 'react';

import { AccessibilityCard } from '@/components/accessibility/AccessibilityCard';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { listCabinDetails } from '@/domain/cabin/cabinDetails';
import { buildFinishSchedule, type SurfaceRow } from '@/domain/quotation/finishSchedule';
import type { ProjectChanges } from '@/types/design';
import type { DocumentContent } from '@/types/documentRecord';

import { JobCard } from './JobCard';
import { MassCard } from './MassCard';
import { PrintCard } from './PrintCard';
import { SummaryCard } from './SummaryCard';
import { SurfaceList } from './SurfaceList';
import { ValueRow } from './ValueRow';

export interface SummaryActions {
  editStep: (row: SurfaceRow) => void;
  editPrint: () => void;
  editJob: () => void;
  editFittings: () => void;
  editNotes: () => void;
  applyChanges: (changes: ProjectChanges) => void;
}

interface SummaryContentProps {
  content: DocumentContent;
  /** Without them, the content is read-only. */
  actions?: SummaryActions;
}

/** The cards that specify a project or a revision. */
export function SummaryContent({ content: { design, job, notes }, actions }: SummaryContentProps): ReactNode {
  const { units } = usePreferences();
  const { surfaces, layout } = buildFinishSchedule(design, units);

  return (
    <>
      <SurfaceList surfaces={surfaces} design={design} onEditStep={actions?.editStep} />
      {design.print && (
        <PrintCard print={design.print} size={design.size} units={units} onEdit={actions?.editPrint} />
      )}
      <SummaryCard title="Size & fittings" onEdit={actions?.editFittings}>
        {listCabinDetails(design, units).map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
        {layout.cabin.adjustments.map(({ message }) => (
          <Banner key={message} tone="warning" icon="information-circle-outline" message={message} />
        ))}
      </SummaryCard>
      <JobCard job={job} onEdit={actions?.editJob} />
      <AccessibilityCard design={design} onChange={actions?.applyChanges} />
      <MassCard surfaces={surfaces} units={units} />
      {notes !== '' && (
        <SummaryCard title="Notes" onEdit={actions?.editNotes}>
          <Text selectable>{notes}</Text>
        </SummaryCard>
      )}
      {notes === '' && actions && (
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            title="Add notes"
            subtitle="For your client or manufacturer"
            hasChevron
            onPress={actions.editNotes}
          />
        </ListGroup>
      )}
    </>
  );
}
