import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { freezeContent } from '@/domain/revisions/revisionContent';
import { resolveAccessibilityStandard } from '@/services/preferences';
import type { Catalog, Project } from '@/types/api';
import type { RevisionContent } from '@/types/revisions';

/** Returns a function that gives what a revision of a project would hold now. */
export function useContentBuilder(): (project: Project, catalog: Catalog) => RevisionContent {
  const { user } = useAccount();
  const { units } = usePreferences();

  return (project, catalog) => {
    const accessibilityStandard = resolveAccessibilityStandard(project.accessibilityStandard);
    return freezeContent({ project, catalog, user, units, accessibilityStandard });
  };
}
