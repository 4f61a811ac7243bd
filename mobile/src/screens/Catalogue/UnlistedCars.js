import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, ListRow, ListScreen, Row, Sheet } from '../../components';
import { useReviewCar, useUnlistedCars } from '../../queries/catalogue';
import { carIcon } from '../Garage/car-look';
import { ModelSearch } from '../Garage/ModelSearch';
import { ModelSheet } from './ModelSheet';

export function UnlistedCars({ frame, chips, onOpen }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      {...frame}
      query={useUnlistedCars()}
      top={chips}
      renderItem={(car) => <UnlistedCar car={car} />}
      empty={{
        icon: 'check-all',
        title: t('catalogue.unlisted.empty'),
        message: t('catalogue.unlisted.emptyNote'),
        action: { title: t('catalogue.unlisted.browse'), onPress: () => onOpen('models') },
      }}
    />
  );
}

function UnlistedCar({ car }) {
  const { t } = useTranslation();
  const { id, make, model, year, fuel, carClass } = car;
  const review = useReviewCar();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  function linkTo(listed) {
    close();
    review.mutate({ id, carModelId: listed.id });
  }

  const names = { year, fuel: t(`garage.fuels.${fuel}`), carClass: t(`garage.classes.${carClass}`) };
  return (
    <Card>
      <ListRow bare icon={carIcon(car)} title={`${make} ${model}`} note={t('catalogue.unlisted.chose', names)} />
      <ErrorBanner error={review.error} />
      <Row wrap>
        <Button
          small
          title={t('catalogue.unlisted.accept')}
          busy={review.isPending}
          onPress={() => review.mutate({ id })}
        />
        <Button small variant="secondary" title={t('catalogue.unlisted.list')} onPress={() => setSheet('list')} />
        <Button small variant="secondary" title={t('catalogue.unlisted.match')} onPress={() => setSheet('match')} />
      </Row>
      {sheet === 'list' ? (
        <ModelSheet model={{ make, model, carClass, fuels: [fuel] }} onSaved={linkTo} onClose={close} />
      ) : null}
      <Sheet visible={sheet === 'match'} title={t('catalogue.unlisted.match')} onClose={close}>
        <ModelSearch initialText={`${make} ${model}`} onPick={linkTo} />
      </Sheet>
    </Card>
  );
}
