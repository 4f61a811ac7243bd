import { formatMoney } from '@doorstep/core/money';
import { REFERRAL_REWARD } from '@doorstep/core/payments';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  HeroCard,
  IconButton,
  ListRow,
  QueryState,
  Row,
  Screen,
  Section,
  ShowMore,
  Text,
  useToast,
} from '../../components';
import { useCityTime } from '../../i18n/times';
import { useCoupons } from '../../queries/coupons';
import { useMe } from '../../queries/me';
import { useRewards } from '../../queries/rewards';
import { apiUrl } from '../../services/host';
import { shareText } from '../../services/share';
import { useCouponTerms } from './coupon-terms';

const reward = formatMoney(REFERRAL_REWARD);

const ENTRY_ICONS = {
  referral: 'gift-outline',
  redeem: 'wrench-outline',
  returned: 'undo',
  reversed: 'gift-off-outline',
};

// A reversal either returns what a cancelled booking spent, or takes back a referral.
const kindOf = ({ reason, amount }) => (reason !== 'reversal' ? reason : amount > 0 ? 'returned' : 'reversed');

function CopyButton({ code }) {
  const { t } = useTranslation();
  const toast = useToast();
  async function copy() {
    if (await setStringAsync(code)) toast(t('offers.copied', { code }));
  }
  return <IconButton icon="content-copy" variant="tinted" label={t('offers.copy', { code })} onPress={copy} />;
}

/** One of the screen's two paged lists. */
function Rows({ query, empty, renderItem }) {
  return (
    <QueryState compact query={query}>
      {() => (
        <>
          <Card list>{query.items.length > 0 ? query.items.map(renderItem) : <EmptyState compact {...empty} />}</Card>
          <ShowMore query={query} />
        </>
      )}
    </QueryState>
  );
}

export default function OffersScreen({ navigation }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const toast = useToast();
  const termsOf = useCouponTerms();
  const { referralCode, rewardBalance } = useMe();
  const rewards = useRewards();
  const coupons = useCoupons();
  const balance = rewards.balance ?? rewardBalance;

  async function invite() {
    const link = `${apiUrl}/app/?referral=${referralCode}`;
    const outcome = await shareText(`${t('offers.invitation', { code: referralCode, reward })} ${link}`);
    if (outcome === 'copied') toast(t('offers.invitationCopied'));
  }

  const couponRow = (coupon) => (
    <ListRow
      key={coupon.id}
      icon="ticket-percent-outline"
      tone="success"
      title={`${coupon.code}\n${termsOf(coupon).saving}`}
      note={termsOf(coupon).conditions}
      trailing={<CopyButton code={coupon.code} />}
    />
  );
  const entryRow = (entry) => (
    <ListRow
      key={entry.id}
      icon={ENTRY_ICONS[kindOf(entry)]}
      tone={entry.amount > 0 ? 'success' : 'neutral'}
      title={t(`offers.entry.${kindOf(entry)}`)}
      note={times.date(entry.at)}
      value={`${entry.amount > 0 ? '+' : ''}${formatMoney(entry.amount)}`}
    />
  );

  return (
    <Screen title={t('offers.title')} onRefresh={() => Promise.all([rewards.refetch(), coupons.refetch()])}>
      <HeroCard
        icon="gift-outline"
        label={t('offers.balance')}
        value={formatMoney(balance)}
        note={t(balance < 0 ? 'offers.negativeNote' : 'offers.balanceNote')}
      />
      {rewards.isReferralAwaited ? (
        <Banner
          tone="success"
          icon="gift-outline"
          title={t('offers.awaited', { reward })}
          message={t('offers.awaitedNote')}
        />
      ) : null}
      <Card>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {t('offers.refer', { reward })}
        </Text>
        <Text color="muted" align="center">
          {t('offers.referNote', { reward })}
        </Text>
        <Row justify="center" gap="md" wrap>
          <Text variant="title" color="brand" selectable>
            {referralCode}
          </Text>
          <CopyButton code={referralCode} />
        </Row>
        <Button title={t('offers.share')} icon="share-variant" onPress={invite} />
      </Card>
      <Section title={t('offers.coupons')}>
        <Rows
          query={coupons}
          renderItem={couponRow}
          empty={{
            icon: 'ticket-percent-outline',
            title: t('offers.noCoupons'),
            message: t('offers.noCouponsNote'),
            action: { title: t('offers.browse'), onPress: () => navigation.navigate('Services') },
          }}
        />
      </Section>
      <Section title={t('offers.ledger')}>
        <Rows
          query={rewards}
          renderItem={entryRow}
          empty={{
            icon: 'history',
            title: t('offers.noEntries'),
            message: t('offers.noEntriesNote'),
            action: { title: t('offers.invite'), onPress: invite },
          }}
        />
      </Section>
    </Screen>
  );
}
