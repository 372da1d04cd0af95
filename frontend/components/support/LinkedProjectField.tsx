import { type ReactNode, useState } from 'react';

import { NoMatchingProjects } from '@/components/projects/NoMatchingProjects';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { SearchSheet } from '@/components/ui/modals/SearchSheet';
import { SelectBox } from '@/components/ui/SelectBox';
import { Text } from '@/components/ui/Text';
import { matchesProjectQuery } from '@/domain/projects/jobDetails';
import { useProjects, useProjectsQuery } from '@/hooks/projects/useProjects';
import { useToday } from '@/hooks/ui/useToday';
import { formatRecentTime } from '@/utils/dates';

import { LinkedProjectThumbnail } from './LinkedProjectThumbnail';

const NO_PROJECT = {
  id: null,
  name: 'No project',
  clientName: '',
  siteAddress: '',
  thumbnailFileId: null,
  updatedAt: undefined,
};

interface LinkedProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function LinkedProjectField({ projectId, onChange }: LinkedProjectFieldProps): ReactNode {
  const today = useToday();
  const { projects = [] } = useProjects();
  const [isChoosing, setIsChoosing] = useState(false);
  const choices = [NO_PROJECT, ...projects];
  const selectedProject = choices.find(({ id }) => id === projectId);
  // An earlier ticket can link a project that was created on another phone.
  const { isFetching, isError } = useProjectsQuery({ shouldRefetchOnMount: !selectedProject });
  const selectedName =
    selectedProject?.name ?? (isFetching || isError ? 'Project not loaded yet' : 'Project deleted');

  function selectProject(selectedId: string | null): void {
    onChange(selectedId);
    setIsChoosing(false);
  }

  return (
    <Field hint="Support staff can view its design and notes.">
      <SelectBox
        label="Linked project"
        annotation="Optional"
        valueLabel={selectedName}
        leading={projectId !== null && <LinkedProjectThumbnail fileId={selectedProject?.thumbnailFileId} />}
        onPress={() => setIsChoosing(true)}
      >
        <Text color={projectId ? 'onSurface' : 'onSurfaceMuted'} numberOfLines={1}>
          {selectedName}
        </Text>
      </SelectBox>
      <SearchSheet
        title="Linked project"
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        searchLabel="Search projects"
        findItems={(query) => choices.filter((choice) => matchesProjectQuery(choice, query))}
        renderItem={({ id, name, thumbnailFileId, updatedAt }) => (
          <ListRow
            leading={<LinkedProjectThumbnail fileId={thumbnailFileId} />}
            title={name}
            subtitle={updatedAt && `Updated ${formatRecentTime(updatedAt, today)}`}
            isSelected={id === projectId}
            onPress={() => selectProject(id)}
          />
        )}
        noResults={<NoMatchingProjects />}
      />
    </Field>
  );
}
