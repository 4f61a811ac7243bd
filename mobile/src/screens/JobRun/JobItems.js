import { isBilled } from '@doorstep/core/balance';
import { choicesIn, isPending } from '@doorstep/core/items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Section } from '../../components';
import { usePriceBook } from '../../queries/items';
import { ItemRecord } from '../Approvals/ItemRecord';
import { JobItem } from './JobItem';
import { ProposeSheet } from './ProposeSheet';
import { ReviseSheet } from './ReviseSheet';
import { useProposalDraft } from './useProposalDraft';

const isLive = (item) => isPending(item) || isBilled(item);

/** The parts and extra work of a job under way, with all that the mechanic can do to them. */
export function JobItems({ booking }) {
  const { t } = useTranslation();
  // Asked for now, so that it is at hand when the mechanic is under a car with no signal.
  const book = usePriceBook(booking.id);
  const unsent = useProposalDraft(booking).draft;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const add = () => setSheet({});
  // The options of one choice stand together.
  const live = choicesIn(booking.items.filter(isLive)).flat();
  const revising = live.find((item) => item.id === sheet?.reviseId && isPending(item));

  return (
    <>
      <Section title={t('jobRun.items.title')} note={live.length === 0 && t('jobRun.items.none')}>
        {live.map((item) => (
          <JobItem
            key={item.id}
            booking={booking}
            item={item}
            onRevise={() => setSheet({ reviseId: item.id })}
            onOfferAlternative={() => setSheet({ rival: item })}
          />
        ))}
        {unsent ? (
          <Banner
            tone="warning"
            icon="pencil-outline"
            title={t('jobRun.items.unsent')}
            message={unsent.name}
            action={{ title: t('jobRun.items.resume'), onPress: add }}
          />
        ) : (
          <Button large variant="secondary" icon="plus" title={t('jobRun.items.add')} onPress={add} />
        )}
      </Section>
      <ItemRecord
        booking={booking}
        items={booking.items.filter((item) => !isLive(item))}
        title={t('jobRun.items.off')}
      />
      {sheet && !sheet.reviseId ? (
        <ProposeSheet booking={booking} book={book} rival={sheet.rival} onClose={close} />
      ) : null}
      {revising ? <ReviseSheet item={revising} onClose={close} /> : null}
    </>
  );
}
