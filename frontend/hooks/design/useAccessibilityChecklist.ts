import { usePreferences } from '@/contexts/PreferencesContext';
import {
  type AccessibilityChecklist,
  buildAccessibilityChecklist,
} from '@/domain/cabin/accessibility/checklist';
import type { AccessibilityStandard } from '@/domain/cabin/accessibility/types';
import { resolveAccessibilityStandard } from '@/services/preferences';
import type { CabinDesign } from '@/types/design';

export function useAccessibilityChecklist(
  design: CabinDesign,
): AccessibilityChecklist & { standard: AccessibilityStandard } {
  const { units } = usePreferences();
  const standard = resolveAccessibilityStandard(design.accessibilityStandard);
  return { standard, ...buildAccessibilityChecklist(design, standard, units) };
}
