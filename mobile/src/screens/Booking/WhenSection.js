import { useTranslation } from 'react-i18next';
import { Banner, ChoiceGroup, QueryState, Section } from '../../components';
import { SlotPicker } from './SlotPicker';

export function WhenSection({ draft, onSlotsOpen }) {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.when.title')}>
      <QueryState query={draft.availability} compact>
        {() => <Choices draft={draft} onSlotsOpen={onSlotsOpen} />}
      </QueryState>
    </Section>
  );
}

function Choices({ draft: { cityId, instant, slots, when, setWhen }, onSlotsOpen }) {
  const { t } = useTranslation();
  const instantState = instant.reason ?? (instant.allBusy ? 'all_busy' : 'ready');
  const options = [
    {
      value: 'instant',
      icon: 'lightning-bolt',
      title: t('booking.when.instant'),
      note: t(`booking.when.instantIs.${instantState}`),
      disabled: !instant.available,
    },
    { value: 'slot', icon: 'calendar-clock', title: t('booking.when.slot'), note: t('booking.when.slotNote') },
  ];

  function chooseTiming(timing) {
    if (timing !== when.timing) setWhen({ timing });
    if (timing === 'slot') onSlotsOpen();
  }

  return (
    <>
      <ChoiceGroup row name={t('booking.when.title')} options={options} value={when.timing} onChange={chooseTiming} />
      {when.lost ? <Banner tone="warning" message={t(`booking.when.lost.${when.lost}`)} /> : null}
      {when.timing === 'instant' && instant.allBusy ? (
        <Banner tone="warning" message={t('booking.when.busyWarning')} />
      ) : null}
      {when.timing === 'slot' ? (
        <SlotPicker
          key={cityId}
          slots={slots}
          value={when.slotId}
          onChange={(slotId) => setWhen({ timing: 'slot', slotId })}
        />
      ) : null}
    </>
  );
}
