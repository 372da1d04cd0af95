import type { DocumentImages } from '@/documents/pdf/types';
import { resolveDesign } from '@/domain/design/resolveDesign';
import type { CabinDesign } from '@/types/design';
import type { CompanyDetails, DocumentContent, DocumentRecord, JobDetails } from '@/types/documentRecord';

import { buildCatalog, buildDesign, buildProject } from './factories';

type ContentOverrides = Partial<Omit<DocumentContent, 'job' | 'company'>> & {
  job?: Partial<JobDetails>;
  company?: Partial<CompanyDetails>;
};

export const NO_IMAGES: DocumentImages = {
  viewUri: undefined,
  doorViewUri: undefined,
  logoUri: undefined,
  sampleUrisByFileId: {},
  print: undefined,
};

export function buildBlankDesign(): CabinDesign {
  return resolveDesign(buildProject(), buildCatalog());
}

export function buildDocumentContent({ job, company, ...overrides }: ContentOverrides = {}): DocumentContent {
  return {
    projectName: 'Lobby A',
    notes: '',
    design: buildDesign(),
    job: {
      clientName: '',
      siteAddress: '',
      liftReference: '',
      cabinCount: null,
      landingDoorCount: null,
      ...job,
    },
    company: {
      companyName: '',
      companyEmail: '',
      companyPhone: '',
      companyAddress: '',
      logoFileId: null,
      ...company,
    },
    designer: { displayName: 'Studio North', maskedPhone: '+1 ••• ••• 0123' },
    accessibilityStandard: 'en8170',
    units: 'millimeters',
    ...overrides,
  };
}

/** Builds revision B. */
export function buildRecord(contentOverrides: ContentOverrides = {}): DocumentRecord {
  return {
    letter: 'B',
    reference: '3F9A2C',
    issueDate: '2027-01-09',
    changes: ['Walls to Walnut', 'Notes updated'],
    earlierRevisions: [{ letter: 'A', issueDate: '2027-01-06', changes: [] }],
    content: buildDocumentContent(contentOverrides),
  };
}
