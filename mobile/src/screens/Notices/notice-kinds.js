import { goToTab } from '../../navigation/tabs';
import { statusLook } from '../../theme';

// Matched against a notice's kind, first match first. `screen` is where it leads a customer, if not to its booking.
const FAMILIES = [
  { kinds: /^item_/, icon: 'cog-outline', tone: 'accent' },
  {
    kinds: /^(payment_failed|cash_disputed|cash_part_paid|cash_rejected)$/,
    icon: 'currency-inr',
    tone: 'danger',
    screen: 'Invoice',
  },
  { kinds: /^(cash|payment|refund|credit)_/, icon: 'currency-inr', tone: 'success', screen: 'Invoice' },
  { kinds: /^referral_/, icon: 'gift-outline', tone: 'success', screen: 'Offers' },
  { kinds: /^application_/, icon: 'account-wrench-outline', tone: 'info', screen: 'MechanicApplication' },
  { kinds: /^(offer|passed_to_you|taken_back)$/, icon: 'briefcase-outline', tone: 'accent' },
  { kinds: /^(odometer_lower|car_reviewed)$/, icon: 'car-outline', tone: 'warning', tab: 'Garage' },
  { kinds: /^city_open$/, icon: 'city-variant-outline', tone: 'success', screen: 'CityCheck' },
  { kinds: /^report_answered$/, icon: 'message-reply-text-outline', tone: 'info', screen: 'ReportProblem' },
  { kinds: /./, icon: 'bell-outline', tone: 'brand' },
];

const familyOf = (kind) => FAMILIES.find(({ kinds }) => kinds.test(kind));

export function noticeLook({ kind }) {
  const { icon, tone } = statusLook[kind] ?? familyOf(kind);
  return { icon, tone };
}

/** What tapping a notice does, or undefined if it leads nowhere. */
export function noticeOpener({ kind, bookingId }, role, navigation) {
  if (role === 'mechanic') {
    if (!bookingId) return () => goToTab(navigation, 'Availability');
    if (kind === 'report_answered') return () => navigation.navigate('ReportProblem', { bookingId });
    // Only the queue can answer an offer, or say what is left once a job has been taken back.
    return /^(offer|taken_back)/.test(kind)
      ? () => goToTab(navigation, 'JobQueue')
      : () => navigation.navigate('JobRun', { bookingId });
  }
  if (role === 'admin') return bookingId ? () => navigation.navigate('AdminBooking', { bookingId }) : undefined;

  const { tab, screen = bookingId && 'LiveTracking' } = familyOf(kind);
  if (tab) return () => goToTab(navigation, tab);
  return screen ? () => navigation.navigate(screen, bookingId ? { bookingId } : undefined) : undefined;
}

const SHOW_OFFERS = ['JobQueue', 'Availability', 'JobRun'];

// The news of its own booking that each screen shows. An item that leaves the page, or is far down it, needs a word.
const SHOWN_ON = {
  LiveTracking: /^(?!item_(withdrawn|not_fitted)|report_|referral_)/,
  JobRun: /^(?!item_|report_|taken_back)/,
  AdminBooking: /./,
  Invoice: /^(cash_|payment_|refund_|credit_|paid$)/,
  CancelBooking: /^(cancelled$|refund_)/,
};

/** Whether the screen in front already tells a notice's news, which a toast would then only cover. */
export function isShownBy({ name, params } = {}, { kind, bookingId }) {
  if (name === 'Notices') return true;
  if (kind.startsWith('application_')) return name === 'MechanicApplication';
  if (kind === 'offer') return SHOW_OFFERS.includes(name);
  return params?.bookingId === bookingId && Boolean(SHOWN_ON[name]?.test(kind));
}
