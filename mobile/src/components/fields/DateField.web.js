import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { useFieldStyles } from './fieldStyles';
import { Labelled } from './Labelled';

export function DateField({ label, value, onChange, min, max, hint, error, disabled, flex }) {
  const { dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const styles = useFieldStyles({ error, focused, disabled });
  return (
    <Labelled label={label} hint={hint} error={error} flex={flex}>
      <View style={styles.box}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...styles.input, border: 0, background: 'none', colorScheme: dark ? 'dark' : 'light' }}
        />
      </View>
    </Labelled>
  );
}
