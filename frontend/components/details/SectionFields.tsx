import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { radii } from '@/config/theme';
import type { EditedPart } from '@/domain/cabin/detailsView';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { MAX_NOTES_LENGTH } from '@/domain/projects/projectNotes';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { CabinDetailsDraft } from '@/hooks/design/useCabinDetailsDraft';
import type { CabinDesign } from '@/types/design';

import { EntrancesSection } from './entrances/EntrancesSection';
import { FittingsSection } from './fittings/FittingsSection';
import { SizeSection } from './size/SizeSection';

interface SectionFieldsProps {
  part: EditedPart;
  draft: CabinDetailsDraft;
  /** Undefined until the catalog has loaded. The size and the notes can be edited without it. */
  design: CabinDesign | undefined;
  onEditPart: (part: EditedPart) => void;
}

function CatalogPlaceholder(): ReactNode {
  const { error, refresh } = useCatalog();

  return error ? (
    <CatalogErrorState error={error} onRetry={refresh} />
  ) : (
    <View accessible role="progressbar" aria-label="Loading the catalogue">
      <Skeleton style={styles.skeleton} />
    </View>
  );
}

/** The fields of the section that holds `part`. */
export function SectionFields({ part, draft, design, onEditPart }: SectionFieldsProps): ReactNode {
  if (part === 'size') {
    return <SizeSection draft={draft} design={design} />;
  }
  if (part === 'notes') {
    return (
      <TextField
        {...draft.getFieldProps('notes')}
        label="Notes for the PDF"
        placeholder="Anything the manufacturer should know"
        characterLimit={MAX_NOTES_LENGTH}
        multiline
      />
    );
  }
  if (!design) {
    return <CatalogPlaceholder />;
  }

  const sectionProps = { draft, design, layout: computeCabinLayout(design), onEditPart };
  return part === 'frontDoor' || part === 'secondEntrance' ? (
    <EntrancesSection {...sectionProps} />
  ) : (
    <FittingsSection {...sectionProps} fitting={part} />
  );
}

const styles = StyleSheet.create({ skeleton: { height: 180, borderRadius: radii.control } });
