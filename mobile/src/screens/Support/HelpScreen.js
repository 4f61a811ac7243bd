import { CANCELLATION_FEE } from '@doorstep/core/cancellation';
import { formatMoney } from '@doorstep/core/money';
import { PICKUP_FEE } from '@doorstep/core/quote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Icon, Row, Screen, SearchField, Stack, Text, Touchable } from '../../components';
import { useMe } from '../../queries/me';
import { OperatorContact } from './OperatorContact';

const FEES = { cancellationFee: formatMoney(CANCELLATION_FEE), pickupFee: formatMoney(PICKUP_FEE) };

export default function HelpScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const audience = useMe()?.role === 'mechanic' ? 'mechanic' : 'customer';
  const words = search.toLowerCase().split(/\s+/);
  const entries = Object.entries(t(`faq.${audience}`, { returnObjects: true, ...FEES })).filter(
    ([, { question, answer }]) => words.every((word) => `${question} ${answer}`.toLowerCase().includes(word)),
  );

  return (
    <Screen title={t('support.help.title')}>
      <SearchField label={t('support.help.search')} value={search} onChange={setSearch} />
      {entries.length > 0 ? (
        <Card list>
          {entries.map(([key, entry]) => (
            <Question key={key} {...entry} />
          ))}
        </Card>
      ) : (
        <EmptyState
          compact
          icon="magnify"
          title={t('support.help.noMatch')}
          action={{ title: t('support.help.showAll'), onPress: () => setSearch('') }}
        />
      )}
      <OperatorContact title={t('support.help.contact')} />
    </Screen>
  );
}

function Question({ question, answer }) {
  const [open, setOpen] = useState(false);
  return (
    <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
      <Stack gap="sm" pad="lg">
        <Row>
          <Text variant="strong" flex>
            {question}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Row>
        {open ? <Text color="muted">{answer}</Text> : null}
      </Stack>
    </Touchable>
  );
}
