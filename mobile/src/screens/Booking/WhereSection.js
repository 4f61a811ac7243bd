import { useTranslation } from 'react-i18next';
import { Card, ChoiceGroup, ListRow, Section } from '../../components';
import { dotted } from '../../i18n/phrases';
import { ADDRESS_ICONS } from './address-icons';

export function WhereSection({ draft: { places, address, setAddress, cityOf }, onAdd }) {
  const { t } = useTranslation();
  const title = t('booking.address.title');

  if (places.length === 0) {
    return (
      <Section title={title}>
        <Card list>
          <ListRow
            icon="map-marker-plus-outline"
            title={t('booking.address.add')}
            note={t('booking.address.addNote')}
            onPress={onAdd}
          />
        </Card>
      </Section>
    );
  }

  const options = places.map((place) => ({
    value: place.id,
    icon: ADDRESS_ICONS[place.label],
    title: dotted(t(`booking.address.labels.${place.label}`), cityOf(place)?.name),
    note: [place.text, place.notes].filter(Boolean).join('\n'),
  }));
  return (
    <Section title={title} action={{ title: t('booking.address.new'), onPress: onAdd }}>
      <ChoiceGroup
        name={title}
        options={options}
        value={address.id}
        onChange={(id) => setAddress(places.find((place) => place.id === id))}
        error={cityOf(address) ? undefined : t('booking.address.outside')}
      />
    </Section>
  );
}
