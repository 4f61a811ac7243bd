import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, ListRow, Screen, Text, useConfirm, useToast } from '../../components';
import { useDeleteAccount } from '../../queries/account';

const EFFECTS = [
  { key: 'erased', icon: 'eraser', tone: 'warning' },
  { key: 'lost', icon: 'gift-off-outline', tone: 'warning' },
  { key: 'kept', icon: 'file-document-outline', tone: 'neutral' },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeleteAccount(() => toast(t('account.delete.done')));

  async function remove() {
    if (await confirm({ ...t('account.delete.ask', { returnObjects: true }), danger: true })) deletion.mutate();
  }

  return (
    <Screen
      title={t('account.delete.title')}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            large
            variant="destructive"
            title={t('account.delete.title')}
            busy={deletion.isPending}
            onPress={remove}
          />
        </>
      }
    >
      <Text color="muted">{t('account.delete.intro')}</Text>
      <Card list>
        {EFFECTS.map(({ key, ...look }) => (
          <ListRow key={key} {...look} {...t(`account.delete.${key}`, { returnObjects: true })} />
        ))}
      </Card>
    </Screen>
  );
}
