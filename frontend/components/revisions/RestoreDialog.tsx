import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/modals/Dialog';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { getRestoreChanges } from '@/domain/revisions/revisionContent';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import type { Revision } from '@/types/revisions';
import { showToast } from '@/utils/showToast';

export function RestoreDialog({
  revision,
  isVisible,
  onClose,
}: ModalProps & { revision: Revision }): ReactNode {
  const navigation = useNavigation();
  const { editProject } = useProjectActions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { projectId, letter, content } = revision;

  function restoreRevision(): void {
    editProject(projectId, getRestoreChanges(content));
    deferAction(() => {
      navigation.dispatch(StackActions.popTo('Summary', { projectId }));
      showToast(`Revision ${letter} restored.`);
    });
    onClose();
  }

  return (
    <Dialog
      title={`Restore revision ${letter}?`}
      message="Its finishes, size and fittings replace the project's, including any changes that you haven't exported. The name, job details, notes and other revisions stay."
      confirmLabel="Restore"
      isVisible={isVisible}
      onConfirm={restoreRevision}
      onClose={onClose}
      onDismissed={runDeferredAction}
    />
  );
}
