import { radii, sizes, spacing, typography } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** The box and text styles shared by text, search and select fields. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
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
  clearButton: { marginRight: -spacing.md },
}));
