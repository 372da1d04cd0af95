import type { DocumentsAdapter } from '@/adapters/documents/types';

export const browserDocuments: DocumentsAdapter = {};
