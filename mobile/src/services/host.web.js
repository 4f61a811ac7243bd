const query = new URLSearchParams(window.location.search);

/** The code in a friend's invitation link. */
export const linkedReferralCode = query.get('referral') ?? '';

// `?pane=name` gives a frame its own session and cache, so that one page can show several accounts side by side.
export const pane = query.get('pane');

/** The server that served the app. Only the development server needs the setting. */
export const apiUrl = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;

export const storagePrefix = pane ? `doorstep:${pane}.` : 'doorstep.';

// Frames share one history, so going back in one pane would move another.
export const followsLinks = !pane;

/** Clears the address bar, so that the next account starts on its own first screen. */
export function forgetLocation() {
  if (followsLinks) window.history.replaceState(null, '', '/app/');
}

export const restartApp = () => window.location.reload();

/** Calls back when another tab writes this storage key. */
export function onChangedElsewhere(key, handler) {
  window.addEventListener('storage', (event) => event.key === key && handler());
}

/** Lets a screen reader pick the right voice. */
export function declareLanguage(code) {
  document.documentElement.lang = code;
}
