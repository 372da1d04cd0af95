import type { DocumentsAdapter } from './types';

export const deviceDocuments: DocumentsAdapter = {};
