import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Titled } from '../basics/Titled';
import { Touchable } from '../basics/Touchable';
import { Labelled } from '../fields/Labelled';

// The whole row is the target, not just the small mark at its end.
function ToggleRow({ label, note, hideLabel, value, onChange, error, leading, trailing, ...rest }) {
  return (
    <Labelled error={error}>
      <Touchable
        label={label}
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
        {...rest}
      >
        {leading}
        {hideLabel ? null : <Titled flex title={label} note={note} />}
        {trailing}
      </Touchable>
    </Labelled>
  );
}

export function Switch(props) {
  const { colors } = useTheme();
  const track = props.value
    ? { backgroundColor: colors.brand, alignItems: 'flex-end' }
    : { backgroundColor: colors.outline, alignItems: 'flex-start' };
  const mark = (
    <View style={[styles.track, track]}>
      <View style={[styles.knob, { backgroundColor: props.value ? colors.onBrand : colors.knob }]} />
    </View>
  );
  return <ToggleRow role="switch" trailing={mark} {...props} />;
}

export function Checkbox(props) {
  const mark = (
    <Icon
      name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={props.value ? 'brand' : 'outline'}
    />
  );
  return <ToggleRow role="checkbox" leading={mark} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target, minWidth: size.target },
  track: { width: 52, padding: 3, borderRadius: radius.round },
  knob: { width: 24, height: 24, borderRadius: radius.round },
});
