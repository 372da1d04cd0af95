import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { CabinSizeFields } from '@/components/details/CabinSizeFields';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/modals/Sheet';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCabinSizeForm } from '@/hooks/design/useCabinSizeForm';
import { useProjectNameForm } from '@/hooks/projects/useProjectNameForm';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import type { CabinSize } from '@/types/design';
import { formatDate } from '@/utils/dates';

import { TemplatePicker } from './TemplatePicker';

interface NewProjectSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NewProjectSheet({ isVisible, onClose }: NewProjectSheetProps): ReactNode {
  const navigation = useNavigation();
  const { catalog } = useCatalog();
  const { createProject } = useProjectActions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const nameForm = useProjectNameForm(`Cabin ${formatDate(new Date())}`);
  const { form: sizeForm, enteredSize } = useCabinSizeForm(DEFAULT_DESIGN_VALUES);
  const [templateId, setTemplateId] = useState<string>();
  const templates = catalog?.templates ?? [];
  const template = templates.find(({ id }) => id === templateId);

  // Creating after the dismissal means that a double tap creates one project.
  function closeAndCreateProject(name: string, size: CabinSize): void {
    deferAction(() => {
      const projectId = createProject({ name, ...template?.design, ...size });
      navigation.navigate('Wizard', { projectId });
    });
    onClose();
  }

  const submitForms = nameForm.handleSubmit(({ name }) =>
    sizeForm.handleSubmit((size) => closeAndCreateProject(name, size))(),
  );

  function handleDismissal(): void {
    runDeferredAction();
    nameForm.reset(undefined, { keepDirtyValues: false });
    sizeForm.reset();
    setTemplateId(undefined);
  }

  return (
    <Sheet
      title="New project"
      isVisible={isVisible}
      hasUnsavedChanges={nameForm.formState.isDirty || sizeForm.formState.isDirty}
      onClose={onClose}
      onDismissed={handleDismissal}
      footer={<Button label="Create project" onPress={submitForms} />}
    >
      <FormTextField control={nameForm.control} name="name" label="Name" isClearable enterKeyHint="done" />
      <CabinSizeFields form={sizeForm} enteredSize={enteredSize} isInitiallyCollapsed />
      <TemplatePicker templates={templates} selectedId={template?.id} onSelect={setTemplateId} />
    </Sheet>
  );
}
