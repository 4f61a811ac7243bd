import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Fact,
  Grid,
  IconButton,
  PersonAvatar,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
  useIsTablet,
} from '../../components';
import { useCityTime } from '../../i18n/times';
import { useMechanic } from '../../queries/mechanics';
import { MechanicRates } from '../Approvals/ProposalRates';
import { TimeOffSheet } from '../Dispatch/TimeOffSheet';
import { DialButton } from '../Operations/DialButton';
import { PaperGallery } from './papers';
import { StandingBadge } from './standing';
import { ApproveSheet, RejectSheet, SuspensionSheet, WorkSheet } from './VerificationSheets';
import { useSkillNames } from './WorkFields';

const SHEETS = {
  approve: ApproveSheet,
  reject: RejectSheet,
  suspension: SuspensionSheet,
  work: WorkSheet,
  timeOff: ({ profile, onClose }) => <TimeOffSheet id={profile.userId} name={profile.name} onClose={onClose} />,
};

export default function VerificationScreen({ route }) {
  const { t } = useTranslation();
  const tablet = useIsTablet();
  const query = useMechanic(route.params.userId);
  const profile = query.data;
  // A sheet keeps the profile that it opened on, so a decision names the documents that were looked at.
  const [sheet, setSheet] = useState(null);
  const open = (name) => () => setSheet({ Component: SHEETS[name], profile });

  return (
    <Screen
      wide
      title={t(profile?.verified === 'verified' ? 'mechanics.review.profile' : 'mechanics.review.title')}
      actions={
        profile && <IconButton icon="pencil-outline" label={t('mechanics.review.edit')} onPress={open('work')} />
      }
      onRefresh={query.refetch}
      footer={profile && <Decisions profile={profile} open={open} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            <Summary profile={profile} onTimeOff={open('timeOff')} />
            <MechanicRates userId={route.params.userId} />
            <PaperGallery profile={profile} height={tablet ? 300 : 230} />
          </>
        )}
      </QueryState>
      {sheet ? <sheet.Component profile={sheet.profile} onClose={() => setSheet(null)} /> : null}
    </Screen>
  );
}

function Decisions({ profile: { verified, suspended }, open }) {
  const { t } = useTranslation();
  const button = (words, sheet, variant) => (
    <Button flex variant={variant} title={t(`mechanics.review.${words}`)} onPress={open(sheet)} />
  );
  if (verified === 'verified') {
    return (
      <Row>
        {suspended ? button('reinstate', 'suspension') : button('suspend', 'suspension', 'danger')}
        {button('setExpiry', 'approve', 'secondary')}
      </Row>
    );
  }
  return (
    <Row>
      {verified === 'pending' ? button('reject', 'reject', 'danger') : null}
      {button('approve', 'approve')}
    </Row>
  );
}

function Summary({ profile, onTimeOff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, dayTime } = useCityTime();
  const { name, rating, ratingCount, appliedAt, licenceExpiresAt, rejectionReason, suspensionReason } = profile;
  const facts = {
    city: profile.cityName,
    sent: appliedAt && dayTime(appliedAt),
    expiry: licenceExpiresAt && date(licenceExpiresAt),
    rating: rating && t('tracking.rating', { rating: rating.toFixed(1), count: ratingCount }),
  };
  return (
    <Card gap="lg">
      <Row gap="md">
        <PersonAvatar name={name} photoId={profile.photoId} size={52} />
        <Stack gap="xs" flex>
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          <StandingBadge standing={profile.standing} />
        </Stack>
      </Row>
      <Row wrap>
        <DialButton name={name} phone={profile.phone} />
        {profile.verifiedAt ? (
          <Button
            small
            variant="secondary"
            title={t('mechanics.review.jobs')}
            onPress={() => navigation.push('FindBooking', { q: profile.phone })}
          />
        ) : null}
        {profile.verified === 'verified' ? (
          <Button small variant="secondary" title={t('dispatch.dayOff.title')} onPress={onTimeOff} />
        ) : null}
      </Row>
      {rejectionReason ? (
        <Banner tone="warning" title={t('mechanics.standing.rejected.label')} message={rejectionReason} />
      ) : null}
      {suspensionReason ? (
        <Banner tone="warning" title={t('mechanics.standing.suspended.label')} message={suspensionReason} />
      ) : null}
      <Grid minWidth={200}>
        {Object.entries(facts).map(([key, value]) =>
          value ? <Fact key={key} label={t(`mechanics.review.facts.${key}`)} value={value} /> : null,
        )}
      </Grid>
      <Fact label={t('mechanics.skills')} value={useSkillNames(profile.skills)} />
    </Card>
  );
}
