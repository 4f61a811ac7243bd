import { cityWeekday, DAY, HOUR, startOfCityDay } from '@doorstep/core/city-time';
import { MAX_SEATS, SLOT_LENGTH, SLOT_START_HOURS } from '@doorstep/core/slots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, ErrorBanner, ListRow, Sheet, Stack, Stepper } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useSaveTemplate } from '../../queries/city-admin';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const replaced = (list, index, value) => list.map((old, at) => (at === index ? value : old));

/** Any midnight that falls on the weekday, to name it and its hours by. */
const midnightOn = (weekday) => startOfCityDay(0) + (weekday - cityWeekday(0)) * DAY;

export function TemplateSheet({ city, onClose }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const save = useSaveTemplate(city.id);
  const [week, setWeek] = useState(city.weeklyCapacity);
  const [weekday, setWeekday] = useState(MONDAY_FIRST[0]);
  const setSeats = (index, seats) => setWeek(replaced(week, weekday, replaced(week[weekday], index, seats)));

  return (
    <Sheet
      title={t('cities.template.title')}
      note={t('cities.template.note', { name: city.name })}
      dirty={String(week) !== String(city.weeklyCapacity)}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            title={t('kit.save')}
            busy={save.isPending}
            onPress={() => save.mutate(week, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ChipGroup
        scroll
        name={t('cities.slots.day')}
        options={MONDAY_FIRST.map((value) => ({ value, label: when.show(midnightOn(value), 'EEE') }))}
        value={weekday}
        onChange={setWeekday}
      />
      <Stack gap="sm">
        {SLOT_START_HOURS.map((hour, index) => {
          const start = midnightOn(weekday) + hour * HOUR;
          const hours = when.hours(start, start + SLOT_LENGTH);
          const stepper = (
            <Stepper
              typeable
              name={t('cities.slots.seats', { hours })}
              value={week[weekday][index]}
              max={MAX_SEATS}
              onChange={(seats) => setSeats(index, seats)}
            />
          );
          return <ListRow key={hour} bare title={hours} trailing={stepper} />;
        })}
      </Stack>
      <Button
        variant="ghost"
        icon="content-copy"
        title={t('cities.template.copy')}
        onPress={() => setWeek(week.map(() => week[weekday]))}
      />
    </Sheet>
  );
}
