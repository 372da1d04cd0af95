import type { ComparedContent } from '@/domain/quotation/comparison';

export interface ComparisonColumn extends ComparedContent {
  projectId: string;
  projectName: string;
}
