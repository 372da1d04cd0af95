import type { ReactNode } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';

interface CategoryChipsProps {
  categories: string[];
  /** Undefined selects "All". */
  selectedCategory: string | undefined;
  onSelect: (category: string | undefined) => void;
}

export function CategoryChips({ categories, selectedCategory, onSelect }: CategoryChipsProps): ReactNode {
  const choices = [
    { value: undefined, label: 'All' },
    ...categories
      .filter((name) => name.toLowerCase() !== 'all')
      .map((name) => ({ value: name, label: name })),
  ];

  return (
    <ChipRow label="Category" choices={choices} value={selectedCategory} onChange={onSelect} isOnSurface />
  );
}
