import { cityDate, startOfCityDate } from '@doorstep/core/city-time';
import { closedDay } from '@doorstep/core/inputs/operations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, FormDateField, FormField, ListRow, Section, Sheet, Text } from '../../components';
import { useForm } from '../../forms/useForm';
import { useCityTime } from '../../i18n/times';
import { useCloseDay, useReopenDay } from '../../queries/city-admin';
import { serverNow } from '../../services/server-clock';

export function ClosedDays({ city }) {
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
      {closing ? <CloseDaySheet city={city} today={today} onClose={() => setClosing(false)} /> : null}
    </Section>
  );
}

function CloseDaySheet({ city, today, onClose }) {
  const { t } = useTranslation();
  const close = useCloseDay(city.id);
  const form = useForm(closedDay, { defaultValues: { date: '', reason: '' } });
  const save = form.submit((values) => close.mutateAsync(values).then(onClose));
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
