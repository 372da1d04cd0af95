import type { ReactNode } from 'react';

import { CabinFormLayout } from '@/components/cabin/CabinFormLayout';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MAX_NOTES_LENGTH } from '@/domain/projects/projectNotes';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useCabinDetailsDraft } from '@/hooks/design/useCabinDetailsDraft';
import type { Project } from '@/types/api';

import { CabinSizeFields } from './CabinSizeFields';
import { FittingFields } from './FittingFields';

/** The size, fittings and notes in a sheet below a live preview. */
export function CabinDetails({ project }: { project: Project }): ReactNode {
  const draft = useCabinDetailsDraft(project);
  const design = useCabinDesign(draft.previewValues);
  const { discardDialog, leaveScreen } = useDiscardGuard(draft.hasUnsavedChanges);

  return (
    <Screen>
      <ScreenHeader title="Cabin details" exit="close" />
      <CabinFormLayout
        design={design}
        preset="corner"
        footer={<Button label="Save details" onPress={() => draft.saveDraft(leaveScreen)} />}
      >
        <CabinSizeFields {...draft.sizeForm} />
        <FittingFields fittings={draft.previewValues} onChange={draft.changeFittings} />
        <FormTextField
          control={draft.notesForm.control}
          name="notes"
          label="Notes"
          placeholder="Anything the manufacturer should know"
          hint="Printed in the PDF."
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
      </CabinFormLayout>
      {discardDialog}
    </Screen>
  );
}
