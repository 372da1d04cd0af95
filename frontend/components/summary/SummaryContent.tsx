import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { listCabinDetails } from '@/domain/cabin/cabinDetails';
import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';
import type { Project } from '@/types/api';
import type { CabinDesign } from '@/types/design';

import { MassCard } from './MassCard';
import { PrintCard } from './PrintCard';
import { SummaryCard } from './SummaryCard';
import { SummaryHero } from './SummaryHero';
import { SurfaceList } from './SurfaceList';
import { ValueRow } from './ValueRow';
import { WheelchairCard } from './WheelchairCard';

export function SummaryContent({ project, design }: { project: Project; design: CabinDesign }): ReactNode {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const { surfaces } = buildFinishSchedule(design, units);
  const projectId = project.id;
  const notes = project.notes.trim();
  const openCabinDetails = (): void => navigation.navigate('CabinDetails', { projectId });

  return (
    <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
      <NoConnectionBanner message="You can still edit and export." />
      <SummaryHero project={project} design={design} units={units} />
      <SurfaceList
        surfaces={surfaces}
        design={design}
        onEditStep={({ step, part }) =>
          navigation.navigate('Wizard', {
            projectId,
            step,
            walls: part === 'rearWall' ? ['rear'] : undefined,
          })
        }
      />
      {design.print && (
        <PrintCard
          print={design.print}
          size={design.size}
          units={units}
          onEdit={() => navigation.navigate('PrintFraming', { projectId })}
        />
      )}
      <SummaryCard title="Cabin details" icon="options-outline" onEdit={openCabinDetails}>
        {listCabinDetails(design, units).map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
      </SummaryCard>
      <MassCard surfaces={surfaces} units={units} />
      <WheelchairCard design={design} units={units} />
      <SummaryCard title="Notes" icon="document-text-outline" onEdit={openCabinDetails}>
        <Text color={notes ? 'onSurface' : 'onSurfaceMuted'}>
          {notes || 'Add notes for your client or manufacturer. They appear in the PDF.'}
        </Text>
      </SummaryCard>
    </ScrollView>
  );
}
