import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Labelled } from '../fields/Labelled';

export function Chip({ label, note, icon, selected, role = 'button', style, ...rest }) {
  const { colors } = useTheme();
  const ink = selected ? 'onBrand' : 'text';
  const surface = selected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={[styles.chip, note && styles.tall, surface, style]}
      {...rest}
    >
      {icon ? <Icon name={icon} size={18} color={ink} /> : null}
      <View style={[styles.words, icon && styles.besideIcon]}>
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {note ? (
          <Text variant="caption" color={selected ? ink : 'muted'}>
            {note}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

/** One of `options`, or with `multiple` a list of them. `name` labels a group that shows no label. */
export function ChipGroup({ options, value, onChange, multiple, scroll, label, name = label, hint, error }) {
  const isOn = (option) => (multiple ? Boolean(value?.includes(option)) : value === option);
  const toggled = (option) => (isOn(option) ? value.filter((other) => other !== option) : [...(value ?? []), option]);
  const chips = (
    <Row role={multiple ? 'group' : 'radiogroup'} aria-label={name} wrap={!scroll}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isOn(option)}
          onPress={() => onChange(multiple ? toggled(option) : option)}
          style={scroll && styles.passing}
          {...chip}
        />
      ))}
    </Row>
  );
  return (
    <Labelled label={label} hint={hint} error={error}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.gutter}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.xxl,
  },
  tall: { paddingVertical: space.sm, borderRadius: radius.md },
  // However long its label, it leaves the next chip in sight.
  passing: { maxWidth: 240 },
  words: { alignItems: 'center', flexShrink: 1 },
  besideIcon: { alignItems: 'flex-start' },
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
  gutter: { paddingHorizontal: space.lg },
});
