import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/Button';
import { useFieldStyles } from './fieldStyles';
import { Labelled } from './Labelled';

const KEYPADS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  search: { inputMode: 'search', enterKeyHint: 'search', autoCapitalize: 'none', autoCorrect: false },
};

const MULTILINE = { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' };

export function Field({
  label,
  name = label,
  value,
  onChange,
  onBlur,
  onFocus,
  error,
  hint,
  keypad = 'text',
  icon,
  prefix,
  suffix,
  trailing,
  multiline,
  disabled,
  flex,
  ...input
}) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const styles = useFieldStyles({ error, focused, disabled });
  return (
    <Labelled label={label} hint={hint} error={error} flex={flex}>
      <View style={[styles.box, trailing && { paddingRight: space.xs }]}>
        {icon ? <Icon name={icon} color="muted" /> : null}
        {prefix ? <Affix text={prefix} /> : null}
        <TextInput
          aria-label={name}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          readOnly={disabled}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, multiline && MULTILINE]}
          {...KEYPADS[keypad]}
          {...input}
        />
        {suffix ? <Affix text={suffix} /> : null}
        {trailing}
      </View>
    </Labelled>
  );
}

const Affix = ({ text }) => (
  <Text variant="subheading" color="muted" style={{ flexShrink: 0 }}>
    {text}
  </Text>
);

export function SearchField({ label, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const clear = value ? (
    <IconButton icon="close-circle" variant="plain" label={t('kit.clear')} onPress={() => onChange('')} />
  ) : null;
  return (
    <Field
      name={label}
      placeholder={label}
      icon="magnify"
      keypad="search"
      value={value}
      onChange={onChange}
      trailing={clear}
      {...rest}
    />
  );
}
