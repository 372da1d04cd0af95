import type { CabinDesign, LengthUnits } from './design';

/** An empty text or null is left off the documents. */
export interface JobDetails {
  clientName: string | null;
  siteAddress: string | null;
  liftReference: string | null;
  cabinCount: number | null;
  landingDoorCount: number | null;
}

/** An empty text or null is left off the documents. */
export interface CompanyDetails {
  companyName: string | null;
  companyEmail: string | null;
  companyPhone: string | null;
  companyAddress: string | null;
  logoFileId: string | null;
}

/** Everything that the documents print about a project. It is plain JSON. */
export interface DocumentContent {
  projectName: string;
  notes: string;
  design: CabinDesign;
  job: JobDetails;
  company: CompanyDetails;
  designer: { displayName: string | null; maskedPhone: string };
  accessibilityStandard: 'en8170' | 'ada';
  units: LengthUnits;
}

export interface RevisionSummary {
  letter: string;
  /** The calendar day on the designer's phone, as `yyyy-MM-dd`, so that every time zone prints the same. */
  issueDate: string;
  /** What changed since the revision before it. Empty for the first revision. */
  changes: string[];
}

/** One frozen revision. Every document is a pure function of this record and its images. */
export interface DocumentRecord extends RevisionSummary {
  /** A few characters of the revision's id, which distinguish two revisions with one letter. */
  reference: string;
  content: DocumentContent;
  /** Newest first. */
  earlierRevisions: RevisionSummary[];
}
