import { useTranslation } from 'react-i18next';
import { Banner, ChoiceGroup, QueryState, Section } from '../../components';
import { SlotPicker } from './SlotPicker';

export function WhenSection({ draft }) {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.when.title')}>
      <QueryState query={draft.availability} compact>
        {() => <Choices draft={draft} />}
      </QueryState>
    </Section>
  );
}

function Choices({ draft: { cityId, instant, slots, when, setWhen } }) {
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

  return (
    <>
      <ChoiceGroup
        row
        name={t('booking.when.title')}
        options={options}
        value={when.timing}
        onChange={(timing) => timing === when.timing || setWhen({ timing })}
      />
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
