import { size, space } from '../../theme';

/** The centred column, with its gutters, that headers, content and footers all line up in. */
export const column = (wide) => ({
  width: '100%',
  maxWidth: wide ? size.wideColumn : size.column,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
});
