import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, useOpenLink } from '../../components';
import { useConfig } from '../../queries/config';

/** Draws nothing until the operator has given a phone number or an email address. */
export function OperatorContact({ title }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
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
            onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        ) : null}
        {email ? (
          <ListRow
            icon="email-outline"
            title={t('support.help.email')}
            note={email}
            onPress={() => openLink(`mailto:${email}`)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
