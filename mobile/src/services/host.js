export { reloadAppAsync as restartApp } from 'expo';

/** The server's address. A phone build has no default, so that it can never talk to the wrong one. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL;

export const pane = null;
export const linkedReferralCode = '';
export const storagePrefix = 'doorstep.';
export const followsLinks = true;

/** A phone has no address bar to clear. */
export function forgetLocation() {}

/** A phone runs one copy of the app. */
export function onChangedElsewhere() {}

/** A phone's screen reader picks its voice from the script. */
export function declareLanguage() {}
