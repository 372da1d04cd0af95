import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjectNameForm } from '@/hooks/useProjectNameForm';
import type { Project } from '@/types/api';

interface RenameDialogProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameDialog({ project, isVisible, onClose }: RenameDialogProps): ReactNode {
  const { editProject } = useProjectActions();
  const { control, handleSubmit, reset, setFocus } = useProjectNameForm(project.name);

  const submitName = handleSubmit(({ name }) => {
    editProject(project.id, { name });
    onClose();
  });

  return (
    <Dialog
      title="Rename project"
      confirmLabel="Save"
      isVisible={isVisible}
      onConfirm={submitName}
      onClose={onClose}
      onPresented={() => setFocus('name')}
      onDismissed={() => reset()}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        isClearable
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
