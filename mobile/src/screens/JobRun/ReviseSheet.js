import { termsOf } from '@doorstep/core/items';
import { rupeesText } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { useChangeItem } from '../../queries/items';
import { ItemSheet } from './ItemSheet';

export function ReviseSheet({ item, onClose }) {
  const { t } = useTranslation();
  const change = useChangeItem();
  return (
    <ItemSheet
      title={t('jobRun.propose.revise')}
      subject={item}
      draftName={`${item.id} revision`}
      defaults={{ ...termsOf(item), price: rupeesText(item.price) }}
      onSend={(terms) => change.mutateAsync({ item, ...terms })}
      onClose={onClose}
    />
  );
}
