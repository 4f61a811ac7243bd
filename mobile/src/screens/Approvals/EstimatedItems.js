import { isEstimate } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Sheet } from '../../components';
import { ApprovalCard } from './ApprovalCard';
import { useItemWords } from './item-look';

/** The parts that came with the booking and that no mechanic has checked yet. The owner may decide one early. */
export function EstimatedItems({ booking }) {
  const { t } = useTranslation();
  const words = useItemWords();
  const [openId, setOpenId] = useState();
  const estimates = booking.items.filter(isEstimate);
  const opened = estimates.find((item) => item.id === openId);
  if (estimates.length === 0) return null;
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
