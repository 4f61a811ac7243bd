import { useTranslation } from 'react-i18next';
import { Fact, Row, Stack } from '../../components';
import { DialButton } from './DialButton';

const ICONS = { customer: 'account-outline', mechanic: 'account-wrench-outline' };

/** A booking's customer or mechanic. The number drops under the name where both don't fit, in line with it. */
export function Contact({ part, name, phone }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
        <Fact
          icon={ICONS[part]}
          label={t(`operations.booking.${part}`)}
          value={name || t('operations.deletedAccount')}
        />
      </Stack>
      {phone ? (
        <Row style={{ marginLeft: 52 }}>
          <DialButton name={name} phone={phone} />
        </Row>
      ) : null}
    </Row>
  );
}
