import { formatMoney } from '@doorstep/core/money';
import { REFERRAL_REWARD } from '@doorstep/core/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import { useMe } from '../../queries/me';
import { useRewards } from '../../queries/rewards';

const reward = formatMoney(REFERRAL_REWARD);

/** Leads to Offers. Someone who came with a friend's code is first told what that brings them. */
export function RewardsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { referredBy, rewardBalance } = useMe();
  const mayBeAwaited = Boolean(referredBy) && rewardBalance === 0;
  const { isReferralAwaited } = useRewards({ enabled: mayBeAwaited });
  const words =
    mayBeAwaited && isReferralAwaited
      ? { title: t('offers.awaited', { reward }), note: t('offers.awaitedNote') }
      : {
          title: t('home.invite', { reward }),
          note: rewardBalance > 0 ? t('home.balance', { balance: formatMoney(rewardBalance) }) : t('home.inviteNote'),
        };
  return (
    <Card list tone="accent">
      <ListRow icon="gift-outline" tone="accent" {...words} onPress={() => navigation.navigate('Offers')} />
    </Card>
  );
}
