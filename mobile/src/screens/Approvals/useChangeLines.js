import { changesAcross } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';

const isBlank = (value) => value === null || value === false || value.length === 0;

/** Gives a function from an item's versions to a line for each changed term. `isAddition` marks a blank filled in. */
export function useChangeLines() {
  const { t } = useTranslation();
  const words = {
    price: formatMoney,
    urgency: (urgency) => urgency && t(`approvals.urgency.${urgency}`),
    essential: (essential) => t(essential ? 'approvals.yes' : 'approvals.no'),
    photoIds: (ids) => ids.length,
  };

  function lineFor({ term, values }) {
    const shown = values.map((value) => (words[term] ? words[term](value) : value) ?? t('approvals.none'));
    const isAddition = values.length === 2 && isBlank(values[0]);
    const text = t(isAddition ? 'approvals.change.added' : 'approvals.change.replaced', {
      term: t(`approvals.term.${term}`),
      was: shown.slice(0, -1).join(t('approvals.change.then')),
      now: shown.at(-1),
    });
    return { text, isAddition };
  }

  return (versions) => changesAcross(versions).map(lineFor);
}
