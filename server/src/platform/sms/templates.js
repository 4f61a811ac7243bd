export const SIGN_IN_CODE = 'sign_in_code';

/** The wording to register on the DLT portal. The operator may replace each with the setting SMS_<NAME>_TEXT. */
export const SMS_TEMPLATES = {
  [SIGN_IN_CODE]: '{code} is your Doorstep sign-in code. It lasts 5 minutes. Do not share it.',
  approval_waiting: 'Doorstep booking {reference}: {count} item(s) need your approval. Open the app to decide.',
  city_open: 'Doorstep car service has opened in {city}. Open the app to book.',
};

const PLACEHOLDER = /\{([^{}]*)\}/g;

export const placeholdersIn = (text) => [...text.matchAll(PLACEHOLDER)].map(([, name]) => name);
export const fillTemplate = (text, params) => text.replace(PLACEHOLDER, (_, name) => params[name]);

/** Whether a sign-in code carries all that Indian carriers demand. */
export const hasDltIds = ({ sender, entityId, templates }) => Boolean(sender && entityId && templates[SIGN_IN_CODE].id);
