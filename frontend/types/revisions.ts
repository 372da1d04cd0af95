import type { Project } from './api';
import type { CabinDesign, LengthUnits } from './design';

/** An empty text or a null count was not given, and stays off screens and documents. */
export interface JobDetails {
  clientName: string;
  siteAddress: string;
  liftReference: string;
  cabinCount: number | null;
  landingDoorCount: number | null;
}

/** An empty text or a null logo was not given, and stays off documents. */
export interface CompanyDetails {
  companyName: string;
  companyEmail: string;
  companyPhone: string;
  companyAddress: string;
  logoFileId: string | null;
}

/** The designer in whose name a document is issued. */
export interface Issuer {
  displayName: string | null;
  maskedPhone: string;
  company: CompanyDetails;
}

/** What the Summary and the documents show of a live project or of a revision. */
export interface ResolvedProject extends Pick<Project, 'name' | 'status' | 'notes'> {
  job: JobDetails;
  accessibilityStandard: 'en8170' | 'ada';
  design: CabinDesign;
}

/** Everything that a document prints. It reads neither the live project nor the live catalog. */
export interface ResolvedRevision extends ResolvedProject {
  id: string;
  projectId: string;
  letter: string;
  /** Derived from `id`. It distinguishes revisions to which two offline phones gave the same letter. */
  reference: string;
  createdAt: string;
  units: LengthUnits;
  issuer: Issuer;
}
