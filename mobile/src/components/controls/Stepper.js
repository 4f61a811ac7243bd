import { useTranslation } from 'react-i18next';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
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
        <Text variant="subheading" align="center" aria-live="polite" style={{ minWidth: 32 }}>
          {value}
        </Text>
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
