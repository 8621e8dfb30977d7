import { createThemedStyles } from '../../theme/index.js';

export const useFieldStyles = createThemedStyles((colors) => ({
  section: { gap: 8 },
  field: {
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // The field's border is the focus indicator.
  input: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
  },
}));
