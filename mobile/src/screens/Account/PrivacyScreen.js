import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, Screen, Section, Text } from '../../components';
import { useDownload } from '../../queries/base';
import { useMe } from '../../queries/me';
import { OperatorContact } from '../Support/OperatorContact';

const COPY = { url: '/me/data', name: 'my-doorstep-data.json', type: 'application/json' };

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const download = useDownload();
  return (
    <Screen title={t('account.links.Privacy')}>
      {me ? (
        <Card>
          <Button
            variant="tinted"
            icon="download-outline"
            title={t('account.copy')}
            busy={download.isPending}
            onPress={() => download.mutate(COPY)}
          />
          <ErrorBanner error={download.error} />
          <Button
            variant="danger"
            icon="delete-outline"
            title={t('account.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      ) : null}
      {Object.entries(t('privacy.sections', { returnObjects: true })).map(([key, { title, text }]) => (
        <Section key={key} title={title} gap="xs">
          <Text color="muted">{text}</Text>
        </Section>
      ))}
      <OperatorContact title={t('privacy.contact')} />
    </Screen>
  );
}
