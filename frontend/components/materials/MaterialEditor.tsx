import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';

import { PhotoStep } from '@/components/textures/PhotoStep';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { describeTarget, type MaterialTarget } from '@/domain/materials/materialPreview';
import { usePickRecord } from '@/hooks/images/usePickRecovery';
import { useMaterialDraft } from '@/hooks/materials/useMaterialDraft';
import { describeTextureError } from '@/services/textures';
import type { PreparedImage } from '@/types/images';

import { ColorForm } from './ColorForm';
import { SourceHeader } from './SourceHeader';
import { TextureForm } from './TextureForm';

interface MaterialEditorProps {
  target: MaterialTarget;
  initialPhoto?: PreparedImage;
}

/** Your sample: a photo in two steps, or a plain color in one. */
export function MaterialEditor({ target, initialPhoto }: MaterialEditorProps): ReactNode {
  const draft = useMaterialDraft(target);
  const { marking } = draft.preparation;
  const { discardDialog, leaveScreen } = useDiscardGuard(draft.hasUnsavedChanges);
  const isPhoto = draft.source === 'photo';
  const { project, surface, walls } = target;
  usePickRecord({ projectId: project.id, surface, walls }, isPhoto);

  const chooseInitialPhoto = useEffectEvent(() => initialPhoto && marking.choosePhoto(initialPhoto));
  useEffect(() => chooseInitialPhoto(), []);

  const footer = (
    <>
      <FieldError message={draft.error && describeTextureError(draft.error)} />
      <Button
        label={`Use on ${describeTarget(target)}`}
        isLoading={draft.isSaving}
        onPress={() => void draft.saveMaterial(leaveScreen)}
      />
    </>
  );

  return (
    <FormProvider {...draft.form}>
      {isPhoto && marking.markedPhoto ? (
        <TextureForm target={target} draft={draft} footer={footer} />
      ) : (
        <Screen>
          <SourceHeader source={draft.source} onChange={draft.changeSource} />
          {isPhoto ? (
            <PhotoStep marking={marking} />
          ) : (
            <ColorForm target={target} draft={draft} footer={footer} />
          )}
        </Screen>
      )}
      {discardDialog}
    </FormProvider>
  );
}
