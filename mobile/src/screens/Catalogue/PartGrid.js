import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen, Row, SearchField } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { useAdminParts } from '../../queries/catalogue';
import { usePartFacts } from '../Services/wording';
import { PartSheet } from './PartSheet';
import { PriceRow } from './PriceRow';

export function PartGrid({ frame, chips }) {
  const { t } = useTranslation();
  const factsOf = usePartFacts();
  const [typed, setTyped] = useState('');
  const parts = useAdminParts(useDebounced(typed.trim()));
  const [sheet, setSheet] = useState(null);
  const add = { title: t('catalogue.parts.add'), icon: 'plus', onPress: () => setSheet({}) };

  return (
    <ListScreen
      {...frame}
      query={parts}
      top={
        <>
          {chips}
          <SearchField label={t('catalogue.parts.search')} maxLength={200} value={typed} onChange={setTyped} />
          <Row>
            <Button small {...add} />
          </Row>
        </>
      }
      renderItem={(part) => (
        <PriceRow
          entry={part}
          note={`${factsOf(part)} · ${t(`services.units.${part.unit}`, { count: 1 })}`}
          onPress={() => setSheet({ part })}
        />
      )}
      empty={{
        icon: 'cog-outline',
        title: t(typed ? 'catalogue.noMatch' : 'catalogue.parts.empty'),
        message: t('catalogue.parts.emptyNote'),
        action: add,
      }}
    >
      {sheet ? <PartSheet part={sheet.part} onClose={() => setSheet(null)} /> : null}
    </ListScreen>
  );
}
