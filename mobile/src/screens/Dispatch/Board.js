import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, Row, Stack, useIsTablet, useOnline } from '../../components';
import { useBoardOverview } from '../../queries/dispatch';
import { useSupportRequests } from '../../queries/support';
import { AttentionList } from './AttentionList';
import { BoardTabs } from './BoardTabs';
import { JobList } from './JobList';
import { JobSheet } from './JobSheet';
import { TeamPane } from './TeamPane';

/** One city's board. A phone shows one pane at a time; a tablet keeps the mechanics beside the jobs. */
export function Board({ city }) {
  const { t } = useTranslation();
  const tablet = useIsTablet();
  const online = useOnline();
  const overview = useBoardOverview(city.id);
  const callBacks = useSupportRequests({ state: 'open', kind: 'callback', cityId: city.id });
  const [chosenTab, setTab] = useState('unassigned');
  const [opened, setOpened] = useState(null);

  const { counts, mechanics } = overview.data ?? {};
  const attention = counts && counts.attention + (callBacks.items?.length ?? 0);
  const onDuty = mechanics?.filter(({ state }) => !['off_duty', 'barred'].includes(state)).length;
  const tabs = [
    { name: 'unassigned', count: counts?.unassigned },
    { name: 'attention', count: attention, alarming: attention > 0 },
    { name: 'assigned', count: counts?.assigned },
    ...(tablet ? [] : [{ name: 'team', count: onDuty }]),
  ].map((tab) => ({ ...tab, label: t(`dispatch.tabs.${tab.name}`) }));
  const tab = tablet && chosenTab === 'team' ? 'unassigned' : chosenTab;

  const team = <TeamPane city={city} overview={overview} onOpen={setOpened} />;
  const panes = {
    attention: <AttentionList overview={overview} callBacks={callBacks.items} onOpen={setOpened} />,
    team,
  };

  return (
    <>
      {online && overview.data ? <ErrorBanner error={overview.error} onRetry={overview.refetch} /> : null}
      <Row flex gap="lg" align="stretch" style={{ minHeight: 0 }}>
        <Stack flex={4} gap="sm">
          <BoardTabs tabs={tabs} value={tab} onChange={setTab} />
          {panes[tab] ?? <JobList key={tab} city={city} group={tab} onOpen={setOpened} />}
        </Stack>
        {tablet ? <Stack flex={5}>{team}</Stack> : null}
      </Row>
      {opened ? <JobSheet {...opened} onClose={() => setOpened(null)} /> : null}
    </>
  );
}
