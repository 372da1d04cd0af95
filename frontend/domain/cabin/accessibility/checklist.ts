import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { assessAda } from './ada';
import { assessEn8170 } from './en8170';
import type { AccessibilityStandard, ChecklistItem, FixChanges } from './types';

export interface AccessibilityChecklist {
  standardName: string;
  /** What the floor size allows, such as "Room for a wheelchair to turn". */
  summary: string;
  isSizeMet: boolean;
  items: ChecklistItem[];
}

export const ACCESSIBILITY_DISCLAIMER = 'Guidance only. Check the rules for your building.';
export const STANDARD_NAMES: Record<AccessibilityStandard, string> = { en8170: 'EN 81-70', ada: 'ADA' };

const ASSESSORS = { en8170: assessEn8170, ada: assessAda };

function applyFix(
  design: CabinDesign,
  { doorWidthMm = design.size.doorWidthMm, ...settings }: FixChanges,
): CabinDesign {
  return { ...design, ...settings, size: { ...design.size, doorWidthMm } };
}

/** Checks the buildable cabin against `standard`. An item offers a fix only if the fixed cabin meets the item. */
export function buildAccessibilityChecklist(
  design: CabinDesign,
  standard: AccessibilityStandard,
  units: LengthUnits,
): AccessibilityChecklist {
  const assessLayout = ASSESSORS[standard];
  const { summary, items } = assessLayout(computeCabinLayout(design), units);

  // The layout can undo a fix, as when it moves a control panel off a glass wall.
  function omitIneffectiveFix({ fix, ...item }: ChecklistItem): ChecklistItem {
    const fixedItems = fix && assessLayout(computeCabinLayout(applyFix(design, fix.changes)), units).items;
    return fixedItems?.find(({ label }) => label === item.label)?.isMet ? { ...item, fix } : item;
  }

  return {
    standardName: STANDARD_NAMES[standard],
    summary,
    isSizeMet: items[0].isMet,
    items: items.map(omitIneffectiveFix),
  };
}
