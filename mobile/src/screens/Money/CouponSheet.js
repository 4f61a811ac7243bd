import { cityDate, DAY } from '@doorstep/core/city-time';
import { newCouponForm } from '@doorstep/core/inputs/payments';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormDateField, FormField, FormStepper } from '../../components';
import { useForm } from '../../forms/useForm';
import { useCreateCoupon } from '../../queries/coupons';
import { serverNow } from '../../services/server-clock';
import { FormSheet } from './FormSheet';

const USUAL_LIFE = 30 * DAY;

export function CouponSheet({ onClose }) {
  const { t } = useTranslation();
  const create = useCreateCoupon();
  const today = cityDate(serverNow());
  const form = useForm(newCouponForm, {
    defaultValues: {
      code: '',
      type: 'percent',
      value: '',
      maxDiscount: '',
      minOrder: '',
      validFrom: today,
      validTo: cityDate(serverNow() + USUAL_LIFE),
      perUserLimit: 1,
    },
  });
  const { control } = form;
  const isPercent = useWatch({ control, name: 'type' }) === 'percent';
  const rupees = { control, keypad: 'decimal', prefix: '₹' };
  const types = ['percent', 'flat'].map((value) => ({ value, label: t(`money.coupons.types.${value}`) }));

  return (
    <FormSheet
      form={form}
      send={create.mutateAsync}
      title={t('money.coupons.new')}
      action={t('money.coupons.create')}
      onClose={onClose}
    >
      <FormField control={control} name="code" label={t('money.coupons.code')} keypad="code" />
      <FormChips control={control} name="type" label={t('money.coupons.type')} options={types} />
      {isPercent ? (
        <>
          <FormField control={control} name="value" label={t('money.coupons.percent')} keypad="number" suffix="%" />
          <FormField {...rupees} name="maxDiscount" label={t('money.coupons.maxDiscount')} />
        </>
      ) : (
        <FormField {...rupees} name="value" label={t('money.coupons.amount')} />
      )}
      <FormField
        {...rupees}
        name="minOrder"
        label={t('money.coupons.minOrder')}
        hint={t('money.coupons.minOrderHint')}
      />
      <FormDateField control={control} name="validFrom" label={t('money.firstDay')} min={today} />
      <FormDateField control={control} name="validTo" label={t('money.lastDay')} min={today} />
      <FormStepper control={control} name="perUserLimit" label={t('money.coupons.limit')} min={1} max={99} />
    </FormSheet>
  );
}
