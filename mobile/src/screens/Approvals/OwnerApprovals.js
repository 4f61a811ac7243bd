import { awaitsOwner, choicesIn, isEstimate, isPending } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Sheet } from '../../components';
import { ApprovalCard } from './ApprovalCard';
import { useItemWords } from './item-look';
import { useSteady } from './useSteady';

/** The cards that await the owner, then the estimates that no mechanic has checked yet. */
export function OwnerApprovals({ booking }) {
  const { t } = useTranslation();
  const choices = choicesIn(booking.items.filter(awaitsOwner));
  const estimates = booking.items.filter(isEstimate);
  const steady = useSteady(String(booking.items.filter(isPending).map(({ id, version }) => [id, version])));
  return (
    <>
      {choices.length > 0 ? (
        <Section title={t('approvals.waiting.title', { count: choices.length })} note={t('approvals.waiting.note')}>
          {choices.map((options) => (
            <ApprovalCard key={options[0].choiceId} booking={booking} options={options} steady={steady} />
          ))}
        </Section>
      ) : null}
      {estimates.length > 0 ? <Estimates booking={booking} estimates={estimates} /> : null}
    </>
  );
}

function Estimates({ booking, estimates }) {
  const { t } = useTranslation();
  const words = useItemWords();
  const [openId, setOpenId] = useState();
  const opened = estimates.find((item) => item.id === openId);
  return (
    <Section title={t('approvals.estimates.title')} note={t('approvals.estimates.note')}>
      <Card list>
        {estimates.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            note={words.summary(item)}
            value={formatMoney(item.price)}
            onPress={() => setOpenId(item.id)}
          />
        ))}
      </Card>
      {opened ? (
        <Sheet
          title={t('approvals.estimates.decide')}
          note={t('approvals.estimates.early')}
          onClose={() => setOpenId()}
        >
          <ApprovalCard booking={booking} options={[opened]} />
        </Sheet>
      ) : null}
    </Section>
  );
}
