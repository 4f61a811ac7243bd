import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListScreen, Row, SearchField } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { useModelList } from '../../queries/catalogue';
import { ModelRow } from '../Garage/ModelSearch';
import { ModelSheet } from './ModelSheet';

export function ModelList({ frame, chips }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const models = useModelList(useDebounced(typed.trim()));
  const [sheet, setSheet] = useState(null);
  const add = { title: t('catalogue.models.add'), icon: 'plus', onPress: () => setSheet({}) };
  const close = () => setSheet(null);

  return (
    <ListScreen
      {...frame}
      query={models}
      top={
        <>
          {chips}
          <SearchField label={t('garage.form.search')} maxLength={200} value={typed} onChange={setTyped} />
          <Row>
            <Button small {...add} />
          </Row>
        </>
      }
      renderItem={(model) => (
        <Card list>
          <ModelRow model={model} onPress={() => setSheet({ model })} />
        </Card>
      )}
      empty={{ icon: 'magnify', title: t('catalogue.noMatch'), action: add }}
    >
      {sheet ? <ModelSheet model={sheet.model} onSaved={close} onClose={close} /> : null}
    </ListScreen>
  );
}
