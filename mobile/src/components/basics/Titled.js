import { Stack } from './layout';
import { Text } from './Text';

export const Note = ({ children }) =>
  children ? (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  ) : null;

const HEADING = { variant: 'heading', role: 'heading', 'aria-level': 2 };

/** A title over its note. With `heading` it is larger, and a screen reader can jump to it. */
export function Titled({ title, note, heading, color, flex, children }) {
  return (
    <Stack gap="xxs" flex={flex}>
      <Text variant="strong" color={color} {...(heading && HEADING)}>
        {title}
      </Text>
      <Note>{note}</Note>
      {children}
    </Stack>
  );
}
