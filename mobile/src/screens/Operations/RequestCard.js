import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, ReasonSheet, Row, Text } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useResolveRequest } from '../../queries/support';
import { Resolution } from '../Support/Resolution';
import { DialButton } from './DialButton';

const LOOKS = {
  problem: { icon: 'message-alert-outline', tone: 'warning' },
  callback: { icon: 'phone-incoming-outline', tone: 'info' },
};

/** A problem report or a call-back. With `onOpen`, its heading leads to the booking. */
export function RequestCard({ request, onOpen }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const resolve = useResolveRequest(request.id);
  const [resolving, setResolving] = useState(false);
  const { kind, topic, name, role, phone, reference, text } = request;
  const wording = t(`operations.requests.${kind}`, { returnObjects: true });
  const sender = name ? t(`operations.requests.from.${role}`, { name }) : t('operations.deletedAccount');
  return (
    <Card>
      <ListRow
        bare
        {...LOOKS[kind]}
        title={topic ? t(`support.topics.${topic}`) : wording.name}
        note={dotted(sender, reference, when.ago(request.createdAt))}
        onPress={onOpen}
      />
      {text ? <Text selectable>{text}</Text> : null}
      <Resolution request={request} />
      {request.resolvedAt ? null : (
        <Row wrap>
          <DialButton name={name} phone={phone} />
          <Button small style={{ flexGrow: 1 }} title={wording.action} onPress={() => setResolving(true)} />
        </Row>
      )}
      <ReasonSheet
        visible={resolving}
        title={wording.action}
        message={text}
        label={wording.label}
        onSubmit={resolve.mutateAsync}
        onClose={() => setResolving(false)}
      />
    </Card>
  );
}
