import { StackActions } from '@react-navigation/native';

/** Each role's tab bar. Its other screens sit in the stack above. A tab that `opens` a screen has none of its own. */
export const TABS = {
  customer: [
    { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
    { name: 'Bookings', icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
    { name: 'Book', icon: 'plus', activeIcon: 'plus', opens: 'Services' },
    { name: 'Garage', icon: 'car-outline', activeIcon: 'car' },
    { name: 'Account', icon: 'account-outline', activeIcon: 'account' },
  ],
  mechanic: [
    { name: 'JobQueue', icon: 'wrench-outline', activeIcon: 'wrench' },
    { name: 'Availability', icon: 'toggle-switch-outline', activeIcon: 'toggle-switch' },
    { name: 'Account', icon: 'account-outline', activeIcon: 'account' },
  ],
  admin: [
    { name: 'DispatchBoard', icon: 'view-dashboard-outline', activeIcon: 'view-dashboard' },
    { name: 'Mechanics', icon: 'account-wrench-outline', activeIcon: 'account-wrench', counts: 'applications' },
    { name: 'Catalogue', icon: 'tag-outline', activeIcon: 'tag' },
    { name: 'Money', icon: 'wallet-outline', activeIcon: 'wallet', counts: 'money' },
    { name: 'Operations', icon: 'cog-outline', activeIcon: 'cog', counts: 'requests' },
  ],
};

/** Closes the stack and shows a tab. */
export const goToTab = (navigation, name) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
