import { cityDate, startOfCityDate, toMillis } from '@doorstep/core/city-time';
import { closedDay } from '@doorstep/core/inputs/operations';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, FormDateField, FormField, ListRow, Section, Sheet, Text } from '../../components';
import { useForm } from '../../forms/useForm';
import { useCityTime } from '../../i18n/times';
import { useCloseDay, useReopenDay } from '../../queries/city-admin';
import { useSlots } from '../../queries/slots';
import { serverNow } from '../../services/server-clock';

/** `suggested` is the date that the form starts with, if any. */
export function ClosedDays({ city, suggested }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const reopen = useReopenDay(city.id);
  const [closing, setClosing] = useState(false);
  const today = cityDate(serverNow());
  const dates = city.closedDays.filter((date) => date >= today);
  return (
    <Section
      title={t('cities.closed.title')}
      action={{ title: t('cities.closed.add'), onPress: () => setClosing(true) }}
    >
      {dates.length === 0 ? (
        <Text color="muted">{t('cities.closed.none')}</Text>
      ) : (
        <Card list>
          {dates.map((date) => {
            const day = when.show(startOfCityDate(date), 'EEE, d MMM yyyy');
            const button = (
              <Button
                small
                variant="tinted"
                title={t('cities.closed.reopen')}
                label={`${t('cities.closed.reopen')} ${day}`}
                busy={reopen.isPending && reopen.variables === date}
                onPress={() => reopen.mutate(date)}
              />
            );
            return <ListRow key={date} icon="calendar-remove-outline" tone="neutral" title={day} trailing={button} />;
          })}
        </Card>
      )}
      <ErrorBanner error={reopen.error} />
      {closing ? (
        <CloseDaySheet city={city} today={today} suggested={suggested} onClose={() => setClosing(false)} />
      ) : null}
    </Section>
  );
}

function CloseDaySheet({ city, today, suggested, onClose }) {
  const { t } = useTranslation();
  const close = useCloseDay(city.id);
  const slots = useSlots(city.id).data?.items ?? [];
  const form = useForm(closedDay, { defaultValues: { date: suggested ?? '', reason: '' } });
  const navigation = useNavigation();
  // Closing a day cancels nothing, so its bookings are the next thing to see.
  const save = form.submit(async (values) => {
    await close.mutateAsync(values);
    onClose();
    if (slots.some(({ start, booked }) => booked > 0 && cityDate(toMillis(start)) === values.date)) {
      navigation.navigate('FindBooking', { cityId: city.id, date: values.date });
    }
  });
  return (
    <Sheet
      title={t('cities.closed.add')}
      note={t('cities.closed.note', { name: city.name })}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('kit.save')} busy={form.busy} onPress={save} />}
    >
      <FormDateField control={form.control} name="date" label={t('cities.closed.date')} min={today} />
      <FormField control={form.control} name="reason" label={t('kit.reason')} />
      <ErrorBanner error={form.failure} />
    </Sheet>
  );
}
