import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useFieldStyles } from './fieldStyles';
import { Labelled } from './Labelled';

const toDate = (day) => (day ? parseISO(day) : undefined);

/** `value`, `min` and `max` are calendar days, as 'YYYY-MM-DD', so no time zone can shift them. */
export function DateField({ label, value, onChange, min, max, hint, error, disabled, flex }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [open, setOpen] = useState(false);
  const styles = useFieldStyles({ error, focused: open, disabled });
  const shown = value ? format(toDate(value), 'dd/MM/yyyy') : t('kit.chooseDate');
  return (
    <Labelled label={label} hint={hint} error={error} flex={flex}>
      <Touchable label={`${label}, ${shown}`} disabled={disabled} onPress={() => setOpen(!open)} style={styles.box}>
        <Text color={value ? 'text' : 'muted'} flex>
          {shown}
        </Text>
        <Icon name="calendar-outline" color="muted" />
      </Touchable>
      {open ? (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.brand}
          value={toDate(value) ?? new Date()}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      ) : null}
    </Labelled>
  );
}
