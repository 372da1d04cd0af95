import type { Catalog, Project, User } from './api';
import type { components } from './api.generated';
import type { DesignValues } from './design';
import type { CompanyDetails, DocumentContent, JobDetails, RevisionSummary } from './documentRecord';

/** The inputs of DocumentContent as they were, with only the catalog entries that the project names. */
export interface RevisionContent
  extends Pick<Catalog, 'options' | 'doorFinishes'>, Pick<DocumentContent, 'designer' | 'units'> {
  project: DesignValues &
    Pick<Project, 'name' | 'notes' | keyof JobDetails> &
    Pick<DocumentContent, 'accessibilityStandard'>;
  company: Pick<User, keyof CompanyDetails>;
}

/** A revision without its content. */
export type RevisionEntry = components['schemas']['RevisionEntry'];

export interface Revision extends RevisionEntry {
  content: RevisionContent;
  earlierRevisions: RevisionSummary[];
}

export interface RevisionList {
  /** Newest first. */
  items: RevisionEntry[];
  latest: Revision | null;
  openTicketId: string | null;
}

export type NewQuoteRequest = components['schemas']['NewQuoteRequest'];
