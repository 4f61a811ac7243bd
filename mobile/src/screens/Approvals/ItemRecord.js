import { standingOf } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, QueryState, Section, Sheet, Timeline } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useItemHistory } from '../../queries/items';
import { standingLook, useItemWords } from './item-look';
import { ItemEvidence } from './ItemEvidence';
import { useChangeLines } from './useChangeLines';

const ACTION_LOOK = {
  ...standingLook,
  proposed: { tone: 'accent', icon: 'send-outline' },
  confirmed: { tone: 'accent', icon: 'clipboard-check-outline' },
  revised: { tone: 'warning', icon: 'pencil-outline' },
  lapsed: standingLook.withdrawn,
};

export function StandingBadge({ item, items }) {
  const { t } = useTranslation();
  const standing = standingOf(item, items);
  return <Badge label={t(`approvals.standing.${standing}`)} {...standingLook[standing]} />;
}

/** A titled list of some of a booking's `items`. Each opens its evidence and its history. */
export function ItemRecord({ booking, items = booking.items, title, note }) {
  const words = useItemWords();
  const [openId, setOpenId] = useState();
  const opened = items.find((item) => item.id === openId);
  if (items.length === 0) return null;
  return (
    <Section title={title} note={note}>
      <Card list>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            note={words.summary(item)}
            value={formatMoney(item.price)}
            onPress={() => setOpenId(item.id)}
          >
            <StandingBadge item={item} items={booking.items} />
          </ListRow>
        ))}
      </Card>
      {opened ? <HistorySheet item={opened} onClose={() => setOpenId()} /> : null}
    </Section>
  );
}

function HistorySheet({ item, onClose }) {
  const { t } = useTranslation();
  const { dayTime } = useCityTime();
  const changeLines = useChangeLines();
  const history = useItemHistory(item);

  function stepOf({ action, at, byName, terms, note }, index, entries) {
    const changes = changeLines([entries[index - 1]?.terms ?? terms, terms]).map((line) => line.text);
    const name = byName || t('approvals.formerUser');
    return {
      ...ACTION_LOOK[action],
      title: t(`approvals.action.${action}`, { name, price: formatMoney(terms.price) }),
      note: [dayTime(at), note, ...changes].filter(Boolean).join('\n'),
    };
  }

  return (
    <Sheet title={item.name} note={formatMoney(item.price)} onClose={onClose}>
      <ItemEvidence item={item} />
      <Section title={t('approvals.history')}>
        <QueryState compact query={history}>
          {({ items }) => <Timeline label={t('approvals.history')} steps={items.map(stepOf)} />}
        </QueryState>
      </Section>
    </Sheet>
  );
}
