import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space, useTheme } from '../../theme';
import { Divider, Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Titled } from '../basics/Titled';
import { Touchable } from '../basics/Touchable';

/** With `list`, the children run edge to edge with a line between them, as rows do. */
export function Card({ tone, list, gap = 'md', pad = 'lg', flex, onPress, style, children, ...rest }) {
  const { colors, tones } = useTheme();
  const Box = onPress ? Touchable : View;
  const surface = tone
    ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].line }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const inside = list ? { overflow: 'hidden' } : { gap: space[gap], padding: space[pad] };
  return (
    <Box onPress={onPress} style={[styles.card, surface, inside, flex && { flex: 1 }, style]} {...rest}>
      {list
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 ? <Divider /> : null}
              {child}
            </Fragment>
          ))
        : children}
    </Box>
  );
}

export function Section({ title, note, action, gap = 'md', children }) {
  return (
    <Stack gap={gap} style={styles.section}>
      <Row>
        <Titled heading flex title={title} note={note} />
        {action ? (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="brand">
              {action.title}
            </Text>
          </Touchable>
        ) : null}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.lg, ...shadow.card },
  section: { marginTop: space.xs },
  action: { minHeight: 44, minWidth: 44, marginVertical: -space.sm, alignItems: 'flex-end', justifyContent: 'center' },
});
