import { partKey } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, ListRow, QueryState, Row, SearchField, Sheet } from '../../components';
import { carName } from '../../i18n/phrases';
import { useItemWords } from '../Approvals/item-look';

/** Parts that match every word of `search`. The likeliest come first: other makes of the rival, then this service's. */
function shortlist(parts, { search, booking, rival }) {
  const wanted = search.toLowerCase().split(/\s+/);
  const matches = (part) => wanted.every((word) => `${part.name} ${part.brand}`.toLowerCase().includes(word));
  const rank = (part) =>
    2 * Number(Boolean(rival) && partKey(part) === partKey(rival)) + Number(part.category === booking.service.category);
  return parts.filter((part) => part.id !== rival?.partId && matches(part)).sort((a, b) => rank(b) - rank(a));
}

export function PartPicker({ title, booking, book, rival, onPick, onClose }) {
  const { t } = useTranslation();
  const words = useItemWords();
  const [search, setSearch] = useState('');
  const type = (kind) => () => onPick({ kind, name: search.trim() });

  const listed = (parts) =>
    parts.length === 0 ? (
      <EmptyState compact icon="magnify" {...t('jobRun.picker.empty', { returnObjects: true })} />
    ) : (
      <Card list>
        {parts.map((part) => (
          <ListRow
            key={part.id}
            title={part.name}
            note={words.summary(part)}
            value={formatMoney(part.unitPrice)}
            onPress={() => onPick({ kind: 'part', part })}
          />
        ))}
      </Card>
    );

  return (
    <Sheet
      title={title}
      note={t('jobRun.picker.note', { car: carName(booking.car) })}
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button flex variant="secondary" title={t('jobRun.picker.part')} onPress={type('part')} />
          <Button flex variant="secondary" title={t('jobRun.picker.extra')} onPress={type('extra')} />
        </Row>
      }
    >
      <SearchField label={t('jobRun.picker.search')} value={search} onChange={setSearch} />
      <QueryState compact query={book}>
        {({ items }) => listed(shortlist(items, { search, booking, rival }))}
      </QueryState>
    </Sheet>
  );
}
