import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, ListRow, Section } from '../../components';
import { useConfig } from '../../queries/config';

/** Draws nothing until the operator has given a phone number or an email address. */
export function OperatorContact({ title }) {
  const { t } = useTranslation();
  const { name, phone, email } = useConfig().data?.support ?? {};
  if (!phone && !email) return null;
  return (
    <Section title={title} note={name}>
      <Card list>
        {phone ? (
          <ListRow
            icon="phone-outline"
            title={t('support.help.phone')}
            note={phone}
            onPress={() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        ) : null}
        {email ? (
          <ListRow
            icon="email-outline"
            title={t('support.help.email')}
            note={email}
            onPress={() => Linking.openURL(`mailto:${email}`)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
