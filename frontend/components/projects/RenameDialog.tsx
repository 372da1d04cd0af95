import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { FormDialog } from '@/components/ui/modals/FormDialog';
import { useProjectNameForm } from '@/hooks/projects/useProjectNameForm';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';

interface RenameDialogProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameDialog({ project, isVisible, onClose }: RenameDialogProps): ReactNode {
  const { editProject } = useProjectActions();
  const form = useProjectNameForm(project.name);
  const { control, formState, handleSubmit, reset, setFocus } = form;

  const submitName = handleSubmit(({ name }) => {
    editProject(project.id, { name });
    onClose();
  });

  return (
    <FormProvider {...form}>
      <FormDialog
        title="Rename project"
        confirmLabel="Save"
        isVisible={isVisible}
        hasUnsavedChanges={formState.isDirty}
        onConfirm={submitName}
        onClose={onClose}
        onPresented={() => setFocus('name')}
        onDismissed={() => reset({ name: project.name }, { keepDirtyValues: false })}
      >
        <FormTextField
          control={control}
          name="name"
          label="Name"
          isClearable
          enterKeyHint="done"
          onSubmitEditing={submitName}
        />
      </FormDialog>
    </FormProvider>
  );
}
