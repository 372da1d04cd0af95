import { type ReactNode, useState } from 'react';

import { PreviewFormLayout, usePreviewHeight } from '@/components/cabin/PreviewFormLayout';
import { PreviewScreen, usePreviewHeaderHeight } from '@/components/cabin/PreviewScreen';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { FullScreenButton } from '@/components/visualizer/FullScreenButton';
import { type EditedPart, getFieldPart, getPartSection, SECTION_PARTS } from '@/domain/cabin/detailsView';
import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useCabinDetailsDraft } from '@/hooks/design/useCabinDetailsDraft';
import type { Project } from '@/types/api';

import { AdjustmentsButton } from './AdjustmentsButton';
import { DetailsCabin } from './DetailsCabin';
import { SectionFields } from './SectionFields';
import { SectionPicker } from './SectionPicker';

interface CabinDetailsProps {
  project: Project;
  initialPart: EditedPart;
}

/** Size & fittings: a draft of everything outside the four steps, in a sheet below a live preview. */
export function CabinDetails({ project, initialPart }: CabinDetailsProps): ReactNode {
  const headerHeight = usePreviewHeaderHeight();
  const previewHeight = usePreviewHeight(headerHeight);
  const [part, setPart] = useState(initialPart);
  const draft = useCabinDetailsDraft(project);
  // The lights are on to show their color.
  const design = useCabinDesign({ ...draft.values, lightsOn: true });
  // The note would cover the dimension lines, so the Size section lists the adjustments itself.
  const adjustments = design && part !== 'size' ? resolveCabin(design).adjustments : [];
  const { discardDialog, leaveScreen } = useDiscardGuard(draft.hasUnsavedChanges);

  function saveDetails(): void {
    if (draft.firstInvalidField) {
      setPart(getFieldPart(draft.firstInvalidField));
      draft.showErrors(draft.firstInvalidField);
      return;
    }
    draft.saveDraft();
    leaveScreen();
  }

  return (
    <PreviewScreen
      title="Size & fittings"
      action={design && <FullScreenButton subject={project} design={design} preset="corner" />}
    >
      <PreviewFormLayout
        preview={
          design && (
            <DetailsCabin design={design} part={part} height={previewHeight} topInset={headerHeight} />
          )
        }
        previewOverlay={adjustments.length > 0 && <AdjustmentsButton adjustments={adjustments} />}
        topInset={headerHeight}
        footer={<Button label="Save details" onPress={saveDetails} />}
      >
        <SectionPicker value={getPartSection(part)} onChange={(section) => setPart(SECTION_PARTS[section])} />
        <SectionFields part={part} draft={draft} design={design} onEditPart={setPart} />
      </PreviewFormLayout>
      {discardDialog}
    </PreviewScreen>
  );
}
