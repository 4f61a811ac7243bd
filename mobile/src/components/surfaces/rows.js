import { formatMoney } from '@doorstep/core/money';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, IconTile } from '../basics/Icon';
import { Beside, Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Note, Titled } from '../basics/Titled';
import { Touchable } from '../basics/Touchable';

/** Padded for a `<Card list>`. Inside anything that has padding of its own, pass `bare`. */
export function ListRow({ title, note, icon, tone, leading, value, trailing, bare, onPress, children, ...rest }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box onPress={onPress} style={[styles.row, !bare && styles.padded]} {...rest}>
      {icon ? <IconTile icon={icon} tone={tone} size={40} /> : leading}
      <Beside
        flex
        aside={
          value == null ? null : (
            <Text variant="strong" style={styles.figure}>
              {value}
            </Text>
          )
        }
      >
        <Titled title={title} note={note} color={tone === 'danger' ? tone : 'text'}>
          {children}
        </Titled>
      </Beside>
      {trailing}
      {onPress ? <Icon name="chevron-right" color="muted" /> : null}
    </Box>
  );
}

/** A line of a bill. `amount` is in paise, and a negative one is shown as a saving; `value` is any other text. */
export function AmountRow({ label, note, amount, value, total, color, strike }) {
  const figure = value ?? (amount < 0 ? `−${formatMoney(-amount)}` : formatMoney(amount));
  return (
    <Stack gap="none" accessible role="group" aria-label={`${label} ${figure}`}>
      <Row align="start" gap="md">
        <Text variant={total ? 'heading' : 'body'} flex>
          {label}
        </Text>
        <Text
          variant={total ? 'heading' : 'strong'}
          color={color ?? (amount < 0 ? 'success' : 'text')}
          strike={strike}
          align="right"
          style={[styles.figure, styles.amount]}
        >
          {figure}
        </Text>
      </Row>
      <Note>{note}</Note>
    </Stack>
  );
}

/** A small capital label over its value. */
export function Fact({ label, value, note, icon, tone, flex }) {
  return (
    <Row gap="md" align="start" flex={flex}>
      {icon ? <IconTile icon={icon} tone={tone} size={40} /> : null}
      <Stack gap="xxs" flex>
        <Text variant="overline" color="muted">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
        <Note>{note}</Note>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 44 },
  padded: { minHeight: 60, paddingVertical: space.md, paddingHorizontal: space.lg },
  figure: { fontVariant: ['tabular-nums'] },
  amount: { maxWidth: '55%', flexShrink: 0 },
});
