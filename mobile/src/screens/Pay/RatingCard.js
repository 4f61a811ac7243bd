import { rating as ratingInput } from '@doorstep/core/inputs/payments';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, FormField, Row, Stars, Text } from '../../components';
import { useForm } from '../../forms/useForm';
import { useRate } from '../../queries/payments';

export function RatingCard({ booking }) {
  const { t } = useTranslation();
  const rate = useRate(booking);
  const form = useForm(ratingInput, { defaultValues: { rating: null, comment: '' } });
  const { value: stars, onChange } = useController({ control: form.control, name: 'rating' }).field;

  if (booking.rating !== null) {
    return (
      <Card>
        <Row justify="between" wrap>
          <Text variant="strong">{t('pay.rate.thanks')}</Text>
          <Stars value={booking.rating} size={22} />
        </Row>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="subheading" align="center" role="heading" aria-level={2}>
        {t('pay.rate.title')}
      </Text>
      <Stars value={stars} onChange={onChange} />
      {stars ? (
        <>
          <Text variant="strong" color="brand" align="center">
            {t(`pay.rate.words.${stars}`)}
          </Text>
          <FormField control={form.control} name="comment" label={t('pay.rate.comment')} multiline />
          <ErrorBanner error={form.failure} />
          <Button title={t('pay.rate.send')} busy={form.busy} onPress={form.submit(rate.mutateAsync)} />
        </>
      ) : null}
    </Card>
  );
}
