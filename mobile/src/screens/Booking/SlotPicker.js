import { cityDate, sinceCityMidnight, toMillis } from '@doorstep/core/city-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, ChipGroup, Divider, Grid, Labelled, Stack, useIsTablet } from '../../components';
import { useCityTime } from '../../i18n/times';
import { serverNow } from '../../services/server-clock';

const FEW_SEATS = 2;

const dayOf = (slot) => cityDate(toMillis(slot.start));
const hourOf = (slot) => sinceCityMidnight(toMillis(slot.start));

/**
 * A day, then one of its arrival windows.
 * `slots` are the items of `useSlots`, `value` is a slot's id, and `heldId` that of the one being given up.
 */
export function SlotPicker({ slots, value, onChange, heldId, error }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const tablet = useIsTablet();
  const [browsedDay, setBrowsedDay] = useState(null);

  const ahead = slots.filter((slot) => toMillis(slot.start) > serverNow());
  const firstOpen = ahead.find((slot) => slot.selectable);
  if (ahead.length === 0) return <Banner tone="warning" message={t('booking.slots.none')} />;

  const day = browsedDay ?? dayOf(ahead.find((slot) => slot.id === value) ?? firstOpen ?? ahead[0]);
  const days = [...new Set(ahead.map(dayOf))].map((date) => {
    const ofDay = ahead.filter((slot) => dayOf(slot) === date);
    const count = ofDay.filter((slot) => slot.selectable).length;
    return {
      value: date,
      label: times.day(ofDay[0].start),
      note: count ? t('booking.slots.open', { count }) : t('booking.slots.noneOpen'),
    };
  });

  // The choice moves with the day, or Continue would book a day that is no longer on screen.
  function showDay(date) {
    setBrowsedDay(date);
    const chosen = slots.find((slot) => slot.id === value);
    if (!chosen || dayOf(chosen) === date) return;
    const open = ahead.filter((slot) => slot.selectable && dayOf(slot) === date);
    const next = open.find((slot) => hourOf(slot) === hourOf(chosen)) ?? open[0];
    if (next) onChange(next.id);
  }

  function noteFor(slot) {
    if (slot.id === heldId) return t('booking.slots.yours');
    const count = slot.capacity - slot.booked;
    if (!slot.selectable) return t(count <= 0 && !slot.closed ? 'booking.slots.full' : 'booking.slots.closed');
    return count <= FEW_SEATS ? t('booking.slots.left', { count }) : t('booking.slots.available');
  }

  return (
    <Labelled error={error} hint={t(firstOpen ? 'booking.slots.hint' : 'booking.slots.none')}>
      <ChipGroup scroll={!tablet} name={t('booking.slots.day')} options={days} value={day} onChange={showDay} />
      <Divider />
      <Stack role="radiogroup" aria-label={t('booking.slots.window')}>
        <Grid minWidth={156} gap="sm">
          {ahead
            .filter((slot) => dayOf(slot) === day)
            .map((slot) => (
              <Chip
                key={slot.id}
                role="radio"
                label={times.hours(slot.start, slot.end)}
                note={noteFor(slot)}
                selected={slot.id === value}
                disabled={!slot.selectable}
                onPress={() => onChange(slot.id)}
              />
            ))}
        </Grid>
      </Stack>
    </Labelled>
  );
}
