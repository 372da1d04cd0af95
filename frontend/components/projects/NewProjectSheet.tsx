import { useNavigation } from '@react-navigation/native';
import omit from 'lodash/omit';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/modals/Sheet';
import { usePreferences } from '@/contexts/PreferencesContext';
import { SIZE_FIELDS } from '@/domain/cabin/cabinSize';
import { type LiftTypeId, listLiftTypes } from '@/domain/cabin/sizePresets';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useProjectNameForm } from '@/hooks/projects/useProjectNameForm';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import { useToday } from '@/hooks/ui/useToday';
import { formatDate } from '@/utils/dates';

import { LiftTypePicker } from './LiftTypePicker';
import { TemplatePicker } from './TemplatePicker';

const DEFAULT_LIFT_TYPE_ID: LiftTypeId = 'apartment';

interface NewProjectSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NewProjectSheet({ isVisible, onClose }: NewProjectSheetProps): ReactNode {
  const navigation = useNavigation();
  const { catalog } = useCatalog();
  const { createProject } = useProjectActions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const nameForm = useProjectNameForm(`Cabin ${formatDate(useToday())}`);
  const [liftTypeId, setLiftTypeId] = useState(DEFAULT_LIFT_TYPE_ID);
  const [templateId, setTemplateId] = useState<string>();
  const liftTypes = listLiftTypes(usePreferences().units);
  const liftType = liftTypes.find(({ id }) => id === liftTypeId);
  const template = catalog?.templates.find(({ id }) => id === templateId);

  // Creating after the dismissal means that a double tap creates one project.
  const submitForm = nameForm.handleSubmit(({ name }) => {
    deferAction(() => {
      const projectId = createProject({
        name,
        ...omit(template?.design, SIZE_FIELDS),
        ...liftType?.values,
      });
      navigation.navigate('Wizard', { projectId });
    });
    onClose();
  });

  function handleDismissal(): void {
    runDeferredAction();
    nameForm.reset(undefined, { keepDirtyValues: false });
    setLiftTypeId(DEFAULT_LIFT_TYPE_ID);
    setTemplateId(undefined);
  }

  return (
    <FormProvider {...nameForm}>
      <Sheet
        title="New project"
        isVisible={isVisible}
        hasUnsavedChanges={nameForm.formState.isDirty}
        onClose={onClose}
        onDismissed={handleDismissal}
        footer={<Button label="Create project" onPress={submitForm} />}
      >
        <FormTextField control={nameForm.control} name="name" label="Name" isClearable enterKeyHint="done" />
        <LiftTypePicker liftTypes={liftTypes} selectedId={liftTypeId} onSelect={setLiftTypeId} />
        <TemplatePicker
          label="Start from"
          hasBlankChoice
          selectedId={template?.id}
          onSelect={setTemplateId}
        />
      </Sheet>
    </FormProvider>
  );
}
