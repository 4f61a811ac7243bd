import { asciiDigits } from '@doorstep/core/typed-numbers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
import { Field } from '../fields/Field';
import { Labelled } from '../fields/Labelled';
import { IconButton } from './Button';

export function Stepper({
  label,
  name = label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  typeable,
  disabled,
  hint,
  error,
}) {
  const { t } = useTranslation();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Row gap="xs" role="group" aria-label={name}>
        <IconButton
          icon="minus"
          label={t('kit.decrease', { name })}
          disabled={disabled || value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        {typeable ? (
          <Typed name={name} value={value} onChange={(typed) => onChange(Math.min(max, Math.max(min, typed)))} />
        ) : (
          <Text variant="subheading" align="center" aria-live="polite" style={{ minWidth: 32 }}>
            {value}
          </Text>
        )}
        <IconButton
          icon="plus"
          label={t('kit.increase', { name })}
          disabled={disabled || value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Labelled>
  );
}

function Typed({ name, value, onChange }) {
  const read = (text) => Number(asciiDigits(text).replace(/\D/g, ''));
  return (
    <View style={{ width: 76 }}>
      <Field name={name} keypad="number" selectTextOnFocus value={value} onChange={(text) => onChange(read(text))} />
    </View>
  );
}
