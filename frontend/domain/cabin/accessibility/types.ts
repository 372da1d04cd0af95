import type { DesignValues } from '@/types/design';

export type AccessibilityStandard = NonNullable<DesignValues['accessibilityStandard']>;

export type FixChanges = Partial<
  Pick<
    DesignValues,
    | 'doorWidthMm'
    | 'doorPosition'
    | 'handrailStyle'
    | 'handrailWalls'
    | 'mirrorStyle'
    | 'mirrorWall'
    | 'controlPanelSide'
  >
>;

export interface ChecklistFix {
  label: string;
  changes: FixChanges;
}

export interface ChecklistItem {
  label: string;
  isMet: boolean;
  /** What the cabin has or, unless `isMet`, what the standard expects. */
  detail: string;
  fix?: ChecklistFix;
}

export interface Assessment {
  /** What the floor size allows, as a phrase that stands alone. */
  summary: string;
  /** The floor size comes first. */
  items: [ChecklistItem, ...ChecklistItem[]];
}
