import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Beside, Stack } from '../basics/layout';
import { Titled } from '../basics/Titled';
import { Touchable } from '../basics/Touchable';
import { Labelled } from '../fields/Labelled';

function ChoiceCard({ title, note, icon, trailing, selected, compact, ...rest }) {
  const { colors, tones } = useTheme();
  const surface = selected
    ? { backgroundColor: tones.brand.tint, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.border };
  // Not faded, since the note of a disabled choice says why it can't be had.
  const unavailable = { opacity: 1, backgroundColor: colors.sunken };
  const accent = selected ? 'brand' : 'muted';
  const words = <Titled title={title} note={note} color={selected || rest.disabled ? accent : 'text'} />;
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(selected)}
      style={[styles.card, compact && styles.compact, surface, rest.disabled && unavailable]}
      {...rest}
    >
      {icon ? <Icon name={icon} size={24} color={accent} /> : null}
      {compact ? (
        words
      ) : (
        <Beside flex aside={trailing}>
          {words}
        </Beside>
      )}
      <Icon
        name={selected ? 'check-circle' : rest.disabled ? 'minus-circle-outline' : 'circle-outline'}
        color={selected ? 'brand' : 'outline'}
        style={compact && styles.corner}
      />
    </Touchable>
  );
}

/** Choice cards in a column, or side by side with `row`. */
export function ChoiceGroup({ options, value, onChange, row, label, name = label, hint, error }) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Stack gap="sm" role="radiogroup" aria-label={name} style={row && { flexDirection: 'row' }}>
        {options.map(({ value: option, ...card }) => (
          <ChoiceCard
            key={String(option)}
            compact={row}
            selected={option === value}
            onPress={() => onChange(option)}
            {...card}
          />
        ))}
      </Stack>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  compact: { flex: 1, flexDirection: 'column', alignItems: 'stretch', gap: space.sm },
  corner: { position: 'absolute', top: space.md, right: space.md },
});
