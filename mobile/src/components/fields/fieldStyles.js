import { Platform } from 'react-native';
import { fonts, radius, size, space, useTheme } from '../../theme';

/** The box and the text that every kind of field shares. */
export function useFieldStyles({ error, focused, disabled }) {
  const { colors, tones } = useTheme();
  const edge = error ? tones.danger.ink : focused ? colors.brand : colors.outline;
  return {
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: size.control,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radius.md,
      borderColor: edge,
      backgroundColor: disabled ? colors.sunken : colors.card,
      boxShadow: focused ? `0 0 0 1px ${edge}` : undefined,
    },
    // Below 16, Safari on a phone zooms the page when the field takes focus.
    input: {
      ...fonts.regular,
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      fontSize: 16,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
      ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
    },
  };
}
