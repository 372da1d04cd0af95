import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/modals/ActionSheet';
import { useAccount } from '@/contexts/AccountContext';
import { useProjectNavigation } from '@/hooks/projects/useProjectNavigation';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';
import { showToast } from '@/utils/showToast';

import { ApplyTemplateSheet } from './ApplyTemplateSheet';
import { CompareSheet } from './CompareSheet';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { RenameDialog } from './RenameDialog';

interface ProjectMenuProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
  /** The screen's own actions, listed first. */
  extraActions?: readonly SheetAction[];
}

export function ProjectMenu({ project, isVisible, onClose, extraActions = [] }: ProjectMenuProps): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { deleteProject, duplicateProject } = useProjectActions();
  const { showProjectList } = useProjectNavigation();
  const [openModal, setOpenModal] = useState<'rename' | 'template' | 'compare' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  function showDuplicate(): void {
    showProjectList();
    showToast('Project duplicated.');
  }

  function confirmDeletion(): void {
    closeModal();
    showProjectList();
    deleteProject(project.id);
  }

  const saveAsTemplate: SheetAction = {
    label: 'Save as template',
    icon: 'bookmark-outline',
    onPress: () => navigation.navigate('NewTemplate', { projectId: project.id }),
  };
  const actions: SheetAction[] = [
    ...extraActions,
    { label: 'Rename', icon: 'create-outline', onPress: () => setOpenModal('rename') },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onBeforeDismiss: () => duplicateProject(project.id),
      onPress: showDuplicate,
    },
    { label: 'Apply a template', icon: 'color-wand-outline', onPress: () => setOpenModal('template') },
    ...(user.isStaff ? [saveAsTemplate] : []),
    { label: 'Compare', icon: 'swap-horizontal-outline', onPress: () => setOpenModal('compare') },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => setOpenModal('delete') },
  ];

  return (
    <>
      <ActionSheet title={project.name} actions={actions} isVisible={isVisible} onClose={onClose} />
      <ApplyTemplateSheet project={project} isVisible={openModal === 'template'} onClose={closeModal} />
      <RenameDialog project={project} isVisible={openModal === 'rename'} onClose={closeModal} />
      <CompareSheet projectIds={[project.id]} isVisible={openModal === 'compare'} onClose={closeModal} />
      <DeleteProjectDialog
        project={project}
        isVisible={openModal === 'delete'}
        onConfirm={confirmDeletion}
        onClose={closeModal}
      />
    </>
  );
}
