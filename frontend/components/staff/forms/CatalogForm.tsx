import type { NavigationAction } from '@react-navigation/native';
import type { AxiosInstance } from 'axios';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { CabinFormLayout } from '@/components/cabin/CabinFormLayout';
import { PhotoStep } from '@/components/textures/PhotoStep';
import { TextureStatus } from '@/components/textures/TextureStatus';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { TextureInput, TextureRules, TextureValues } from '@/domain/catalog/textureForm';
import { useCatalogMutation } from '@/hooks/catalog/useCatalogMutation';
import { useTextureDraft } from '@/hooks/catalog/useTextureDraft';
import { useIsUploadingImage } from '@/hooks/images/useImageUpload';
import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';
import { useStableValue } from '@/hooks/ui/useStableValue';
import { isDuplicateError } from '@/services/staffCatalog';
import { describeTextureError } from '@/services/textures';
import type { CabinDesign, CameraPreset } from '@/types/design';
import { showToast } from '@/utils/showToast';

import { TextureFields } from './TextureFields';

interface CatalogFormProps<Values> extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  isNew: boolean;
  /** The fields above the texture's. The children are below them. */
  leadingFields: ReactNode;
  textureRules: TextureRules;
  initialTexture: TextureValues;
  preset: CameraPreset;
  buildPreview: (texture: TextureValues) => CabinDesign;
  /** Resolves with the saved name. */
  sendValues: (client: AxiosInstance, values: Values) => Promise<string>;
  /** Called when the server reports that the code or name is already in use. */
  onDuplicate: () => void;
  /** Replaces "go back" after a save. */
  getExitAction?: (savedName: string) => NavigationAction;
}

/** The surrounding form of an option or a door finish, below a cabin that shows it as entered. */
export function CatalogForm<Values extends Partial<TextureValues>>({
  title,
  headerAction,
  isNew,
  leadingFields,
  textureRules,
  initialTexture,
  preset,
  buildPreview,
  sendValues,
  onDuplicate,
  getExitAction,
  children,
}: CatalogFormProps<Values>): ReactNode {
  const { handleSubmit } = useFormContext<TextureInput, unknown, Values>();
  const { isDirty } = useFormState();
  const draft = useTextureDraft(textureRules, initialTexture);
  const { marking } = draft.preparation;
  const design = useStableValue(buildPreview(draft.texture));
  const isUploading = useIsUploadingImage();
  const { discardDialog, leaveScreen } = useDiscardGuard(
    isDirty || isUploading || marking.photo !== undefined,
  );
  const { mutate, isPending, error } = useCatalogMutation(async (client, values: Values) =>
    sendValues(client, { ...values, ...(await draft.fetchPhotoTexture()) }),
  );

  const [isPhotoRequested, setIsPhotoRequested] = useState(false);
  const isMarking = isPhotoRequested && !marking.markedPhoto;
  const cancelMarking = (): void => setIsPhotoRequested(false);
  useAndroidBackButton(isMarking ? cancelMarking : undefined);

  function startMarking(): void {
    marking.resumeMarking();
    setIsPhotoRequested(true);
  }

  async function saveValues(values: Values): Promise<void> {
    if (await draft.validatePhoto()) {
      mutate(values, {
        onSuccess(savedName) {
          showToast(`“${savedName}” saved.`);
          leaveScreen(getExitAction?.(savedName));
        },
        onError: (saveError) => isDuplicateError(saveError) && onDuplicate(),
      });
    }
  }

  if (isMarking) {
    return (
      <>
        <ScreenHeader title="Photo of a sample" onExit={cancelMarking} />
        <PhotoStep marking={marking} />
        {discardDialog}
      </>
    );
  }
  return (
    <>
      <ScreenHeader title={title} action={headerAction} />
      <CabinFormLayout
        design={design}
        preset={preset}
        previewOverlay={draft.source === 'photo' && <TextureStatus preparation={draft.preparation} />}
        footer={
          <>
            <FieldError message={error && !isDuplicateError(error) ? describeTextureError(error) : null} />
            <Button
              label={isNew ? 'Add to catalogue' : 'Save changes'}
              isLoading={isPending}
              isDisabled={isUploading}
              onPress={handleSubmit(saveValues)}
            />
          </>
        }
      >
        <NoConnectionBanner message="Saving needs a connection." />
        {leadingFields}
        <TextureFields rules={textureRules} draft={draft} onMarkPhoto={startMarking} />
        {children}
      </CabinFormLayout>
      {discardDialog}
    </>
  );
}
