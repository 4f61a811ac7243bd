import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';

/** A label above a control, and under it the error or else the hint. */
export function Labelled({ label, hint, error, flex, children }) {
  return (
    <Stack gap="sm" flex={flex}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Row gap="xs" align="start" role="alert">
          <Icon name="alert-circle" size={16} color="danger" style={{ marginTop: 1 }} />
          <Text variant="caption" color="danger" flex>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
