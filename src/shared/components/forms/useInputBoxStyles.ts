/** The border and background that text and select fields share. */
import { CORNER_RADIUS, createThemedStyles } from '../../theme';

export const useInputBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    borderRadius: CORNER_RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the text.
  focused: {
    borderColor: colors.primaryFill,
    boxShadow: `inset 0 0 0 1px ${colors.primaryFill}`,
  },
  invalid: {
    borderColor: colors.dangerFill,
    boxShadow: `inset 0 0 0 1px ${colors.dangerFill}`,
  },
  disabled: { borderColor: colors.border, backgroundColor: colors.inset },
}));
