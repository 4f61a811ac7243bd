import { useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();
  const tablet = useIsTablet();
  const online = useOnline();
  const overview = useBoardOverview(city.id);
  const callBacks = useSupportRequests({ state: 'open', kind: 'callback', cityId: city.id });
  const [chosenTab, setTab] = useState('unassigned');
  const [opened, setOpened] = useState(null);

  const { counts, mechanics } = overview.data ?? {};
  const attention = counts && counts.attention + (callBacks.items?.length ?? 0);
  const onDuty = mechanics?.filter((mechanic) => mechanic.onDuty).length;
  const tabs = [
    { name: 'unassigned', count: counts?.unassigned },
    {
      name: 'attention',
      count: callBacks.hasNextPage && counts ? `${attention}+` : attention,
      alarming: attention > 0,
    },
    { name: 'assigned', count: counts?.assigned },
    ...(tablet ? [] : [{ name: 'team', count: onDuty }]),
  ].map((tab) => ({ ...tab, label: t(`dispatch.tabs.${tab.name}`) }));
  const tab = tablet && chosenTab === 'team' ? 'unassigned' : chosenTab;

  // An empty pane leads to one that has jobs, or else to the latest bookings.
  const withJobs = ['unassigned', 'assigned'].find((name) => name !== tab && counts?.[name] > 0);
  const emptyAction = {
    variant: 'tinted',
    title: t(`dispatch.empty.see.${withJobs ?? 'latest'}`),
    onPress: () => (withJobs ? setTab(withJobs) : navigation.navigate('FindBooking')),
  };
  const list = { emptyAction, onOpen: setOpened };
  const team = <TeamPane city={city} overview={overview} onOpen={setOpened} />;
  const panes = {
    attention: <AttentionList overview={overview} callBacks={callBacks} {...list} />,
    team,
  };

  return (
    <>
      {online && overview.data ? <ErrorBanner error={overview.error} onRetry={overview.refetch} /> : null}
      <Row flex gap="lg" align="stretch" style={{ minHeight: 0 }}>
        <Stack flex={4} gap="sm">
          <BoardTabs tabs={tabs} value={tab} onChange={setTab} />
          {panes[tab] ?? <JobList key={tab} city={city} group={tab} {...list} />}
        </Stack>
        {tablet ? <Stack flex={5}>{team}</Stack> : null}
      </Row>
      {opened ? <JobSheet {...opened} onClose={() => setOpened(null)} /> : null}
    </>
  );
}
