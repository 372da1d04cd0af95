import { radii, sizes, spacing, typography } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** The box and text styles shared by text, search and select fields. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // No lineHeight: on iOS it shifts single-line input text off the vertical center.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    // Extends the touch target into the box's padding.
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 120,
    // Longer text scrolls inside the input, which keeps the caret above the keyboard.
    maxHeight: 168,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
  // Three lines at the largest text size.
  largeTextMultilineInput: { minHeight: 168 },
  suffix: { marginRight: -spacing.xs },
  clearButton: { marginRight: -spacing.md },
}));
