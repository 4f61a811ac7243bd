import { goToTab } from '../../navigation/tabs';
import { statusLook } from '../../theme';

// Matched against a notice's kind, first match first. `screen` is where it leads a customer, if not to its booking.
const FAMILIES = [
  { kinds: /^item_/, icon: 'cog-outline', tone: 'accent' },
  { kinds: /^(payment_failed|cash_disputed|cash_rejected)$/, icon: 'currency-inr', tone: 'danger' },
  { kinds: /^(cash|payment|refund|credit)_/, icon: 'currency-inr', tone: 'success' },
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
  // A job in an old notice may since have gone to someone else, and the queue always says what is current.
  if (role === 'mechanic') return bookingId ? () => goToTab(navigation, 'JobQueue') : undefined;
  if (role === 'admin') return bookingId ? () => navigation.navigate('AdminBooking', { bookingId }) : undefined;

  const { tab, screen = bookingId && 'LiveTracking' } = familyOf(kind);
  if (tab) return () => goToTab(navigation, tab);
  return screen ? () => navigation.navigate(screen, bookingId ? { bookingId } : undefined) : undefined;
}
