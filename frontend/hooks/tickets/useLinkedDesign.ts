import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { getTicketQueryKey } from '@/queries/ticketQueries';
import { fetchTicketMaterials } from '@/services/tickets';
import type { Project } from '@/types/api';
import type { CabinDesign } from '@/types/design';

interface LinkedDesign {
  design: CabinDesign | undefined;
  /** The failure to load the designer's own materials. */
  error: Error | null;
  retry: () => void;
}

/** Resolves a ticket's project for staff, whose catalog lacks the designer's own materials. */
export function useLinkedDesign(ticketId: string, project: Project): LinkedDesign {
  const { apiClient } = useAccount();
  const { catalog } = useCatalog();
  const {
    data: materials,
    error,
    refetch,
  } = useQuery({
    queryKey: [...getTicketQueryKey(ticketId), 'materials'],
    queryFn: () => fetchTicketMaterials(apiClient, ticketId),
  });
  const design =
    catalog &&
    materials &&
    resolveDesign(project, { ...catalog, options: [...catalog.options, ...materials] });
  return { design, error, retry: () => void refetch() };
}
