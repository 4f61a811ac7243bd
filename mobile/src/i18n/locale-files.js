/** Metro bundles every locale file that it finds, so a new area needs no entry here. */
export const localeFiles = require.context('./locales', true, /\.json$/);
