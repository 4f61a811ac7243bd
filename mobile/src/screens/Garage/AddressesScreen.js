import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, IconButton, ListRow, ListScreen, Row, Text, useConfirm } from '../../components';
import { useAddresses, useDeleteAddress } from '../../queries/addresses';
import { ADDRESS_ICONS } from '../Booking/address-icons';
import { AddressSheet } from '../Booking/AddressSheet';

export default function AddressesScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const addresses = useAddresses();
  const deletion = useDeleteAddress();
  const [sheet, setSheet] = useState(null);
  const add = { title: t('garage.addresses.add'), icon: 'plus', onPress: () => setSheet({}) };
  const close = () => setSheet(null);

  async function remove({ id, text }) {
    const question = t('garage.addresses.question', { returnObjects: true });
    if (await confirm({ ...question, message: text, danger: true })) deletion.mutate(id);
  }

  const cardFor = (address) => (
    <Card gap="sm">
      <ListRow
        bare
        icon={ADDRESS_ICONS[address.label]}
        title={t(`booking.address.labels.${address.label}`)}
        trailing={
          <Row gap="none">
            <IconButton
              variant="plain"
              icon="pencil-outline"
              label={t('garage.addresses.edit', { address: address.text })}
              onPress={() => setSheet({ address })}
            />
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              color="danger"
              label={t('garage.addresses.delete', { address: address.text })}
              busy={deletion.isPending && deletion.variables === address.id}
              onPress={() => remove(address)}
            />
          </Row>
        }
      />
      <Text>{address.text}</Text>
      {address.notes ? (
        <Text variant="caption" color="muted">
          {address.notes}
        </Text>
      ) : null}
    </Card>
  );

  return (
    <ListScreen
      title={t('garage.addresses.title')}
      query={addresses}
      top={deletion.error && <ErrorBanner error={deletion.error} />}
      renderItem={cardFor}
      footer={addresses.data?.items.length > 0 && <Button large {...add} />}
      empty={{
        icon: 'map-marker-outline',
        title: t('garage.addresses.empty'),
        message: t('garage.addresses.emptyNote'),
        action: add,
      }}
    >
      {sheet ? <AddressSheet address={sheet.address} onSaved={close} onClose={close} /> : null}
    </ListScreen>
  );
}
