/** The Operations menu. Each entry's title and note are `operations.tools.<screen>`. */
export const TOOLS = [
  { screen: 'FindBooking', icon: 'magnify' },
  { screen: 'Requests', icon: 'message-alert-outline' },
  { screen: 'ProposalRates', icon: 'scale-balance' },
  { screen: 'Slots', icon: 'calendar-clock-outline' },
  { screen: 'Cities', icon: 'city-variant-outline' },
  { screen: 'Setup', icon: 'domain' },
  { screen: 'AuditLog', icon: 'history' },
  { screen: 'Admins', icon: 'shield-account-outline' },
  { screen: 'Account', icon: 'account-outline' },
];
