import { formatPhone } from '@doorstep/core/phones';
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
import { PaperGallery } from './papers';
import { StandingBadge } from './standing';
import { ApproveSheet, RejectSheet, SuspensionSheet, WorkSheet } from './VerificationSheets';
import { useSkillNames } from './WorkFields';

const SHEETS = { approve: ApproveSheet, reject: RejectSheet, suspension: SuspensionSheet, work: WorkSheet };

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
      title={t('mechanics.review.title')}
      onRefresh={query.refetch}
      footer={profile && <Decisions profile={profile} open={open} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            <Summary profile={profile} onEdit={open('work')} />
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

function Summary({ profile, onEdit }) {
  const { t } = useTranslation();
  const { date, dayTime } = useCityTime();
  const { name, rating, ratingCount, appliedAt, licenceExpiresAt, rejectionReason, suspensionReason } = profile;
  const facts = {
    phone: formatPhone(profile.phone),
    city: profile.cityName,
    sent: appliedAt && dayTime(appliedAt),
    expiry: licenceExpiresAt && date(licenceExpiresAt),
    rating: rating && t('tracking.rating', { rating: rating.toFixed(1), count: ratingCount }),
  };
  return (
    <Card gap="lg">
      <Row gap="md">
        <PersonAvatar name={name} photoId={profile.photoId} size={60} />
        <Stack gap="xs" flex>
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          <StandingBadge standing={profile.standing} />
        </Stack>
        <IconButton icon="pencil-outline" label={t('mechanics.review.edit')} onPress={onEdit} />
      </Row>
      {rejectionReason ? (
        <Banner tone="warning" title={t('mechanics.standing.rejected.label')} message={rejectionReason} />
      ) : null}
      {suspensionReason ? (
        <Banner tone="warning" title={t('mechanics.standing.suspended.label')} message={suspensionReason} />
      ) : null}
      <Grid minWidth={140}>
        {Object.entries(facts).map(([key, value]) =>
          value ? <Fact key={key} label={t(`mechanics.review.facts.${key}`)} value={value} /> : null,
        )}
      </Grid>
      <Fact label={t('mechanics.skills')} value={useSkillNames(profile.skills)} />
    </Card>
  );
}
