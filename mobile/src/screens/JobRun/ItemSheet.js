import { itemForm } from '@doorstep/core/inputs/approvals';
import { aboveList, listPriceOf, MAX_PHOTOS, priceOfQuantity, URGENCIES } from '@doorstep/core/items';
import { formatMoney, rupeesText } from '@doorstep/core/money';
import { parseRupees } from '@doorstep/core/typed-numbers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCheckbox, FormChips, FormField, FormPhotoPicker, ListRow, Row, Sheet, Stepper } from '../../components';
import { useDraftForm } from '../../forms/useDraftForm';
import { useItemWords } from '../Approvals/item-look';
import { SendButton } from './SendButton';

/** The terms of a new or a revised item. `subject` has its `kind`, and the book's details if it is a book part. */
export function ItemSheet({ title, subject, draftName, defaults, onSend, onClose, children }) {
  const { t } = useTranslation();
  const words = useItemWords();
  const form = useDraftForm(draftName, itemForm, defaults);
  const { control, setValue } = form;
  const [typedPrice, quantity] = useWatch({ control, name: ['price', 'quantity'] });
  const price = parseRupees(typedPrice);
  const line = { listUnitPrice: subject.listUnitPrice, quantity, price };
  const excess = price === null ? 0 : aboveList(line);
  const step = subject.unit === 'litre' ? 0.5 : 1;

  // The price follows the quantity, at the book's rate or at whatever rate was typed.
  function changeQuantity(stepped) {
    const next = Number(stepped.toFixed(2));
    const rate = excess === 0 ? subject.listUnitPrice : price / quantity;
    setValue('quantity', next);
    if (price !== null) setValue('price', rupeesText(priceOfQuantity(rate, next)));
  }

  const send = form.submit(async (terms) => {
    await onSend(terms);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SendButton form={form} icon="send" title={t('jobRun.form.send')} onPress={send} />}
    >
      {subject.partId ? (
        <ListRow bare icon="cog-outline" title={subject.name} note={words.summary({ ...subject, quantity })} />
      ) : (
        <FormField control={control} name="name" label={t(`jobRun.form.name.${subject.kind}`)} />
      )}
      <Row align="start" gap="lg">
        <FormField
          flex
          control={control}
          name="price"
          label={t('jobRun.form.price')}
          hint={subject.partId ? t('jobRun.form.list', { list: formatMoney(listPriceOf(line)) }) : t('jobRun.form.gst')}
          prefix="₹"
          keypad="decimal"
        />
        {subject.kind === 'part' ? (
          <Stepper
            label={t('approvals.term.quantity')}
            value={quantity}
            onChange={changeQuantity}
            min={step}
            max={itemForm.shape.quantity.maxValue}
            step={step}
          />
        ) : null}
      </Row>
      {excess > 0 ? (
        <FormField
          control={control}
          name="priceReason"
          label={t('jobRun.form.priceReason', { excess: formatMoney(excess) })}
        />
      ) : null}
      <FormChips
        control={control}
        name="urgency"
        label={t('approvals.term.urgency')}
        options={URGENCIES.map((value) => ({
          value,
          label: t(`approvals.urgency.${value}`),
        }))}
      />
      <FormField control={control} name="reason" label={t('jobRun.form.reason')} />
      <FormPhotoPicker control={control} name="photoIds" label={t('approvals.term.photoIds')} max={MAX_PHOTOS} />
      <FormCheckbox control={control} name="essential" label={t('jobRun.form.essential')} />
      {children}
    </Sheet>
  );
}
