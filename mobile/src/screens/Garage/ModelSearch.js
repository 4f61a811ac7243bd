import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Labelled, ListRow, QueryState, Row, SearchField, Stack, Text } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { carName } from '../../i18n/phrases';
import { useModelSearch } from '../../queries/cars';
import { carIcon } from './car-look';

const MATCHES_SHOWN = 6;
const COMMON_CARS = ['Swift', 'Wagon R', 'Alto', 'Baleno', 'Dzire', 'i20', 'Creta', 'Nexon', 'City', 'Innova'];

/** One box that finds a listed model. `children(typed)` is drawn under the matches. */
export function ModelSearch({ initialText = '', onPick, children }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialText);
  const q = useDebounced(typed.trim());
  const matches = useModelSearch(q);

  const rowFor = (model) => <ModelRow key={model.id} model={model} onPress={() => onPick(model, q)} />;

  return (
    <Stack>
      <SearchField
        autoFocus
        label={t('garage.form.search')}
        hint={q ? undefined : t('garage.form.searchHint')}
        maxLength={200}
        value={typed}
        onChange={setTyped}
      />
      {q ? (
        <QueryState query={matches} compact>
          {({ items }) =>
            items.length > 0 ? (
              <Card list>{items.slice(0, MATCHES_SHOWN).map(rowFor)}</Card>
            ) : (
              <Text color="muted">{t('garage.form.noMatch')}</Text>
            )
          }
        </QueryState>
      ) : (
        <Labelled label={t('garage.form.common')}>
          <Row wrap>
            {COMMON_CARS.map((name) => (
              <Chip key={name} label={name} onPress={() => setTyped(name)} />
            ))}
          </Row>
        </Labelled>
      )}
      {children?.(q)}
    </Stack>
  );
}

export function ModelRow({ model, onPress }) {
  const { t } = useTranslation();
  const fuels = model.fuels.map((fuel) => t(`garage.fuels.${fuel}`)).join(', ');
  return (
    <ListRow
      icon={carIcon(model)}
      title={carName(model)}
      note={`${t(`garage.classes.${model.carClass}`)} · ${fuels}`}
      onPress={onPress}
    />
  );
}
