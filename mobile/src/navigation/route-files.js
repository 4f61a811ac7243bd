/** Metro bundles each area's `routes.js`, so a new area needs no entry here. */
export const routeFiles = require.context('../screens', true, /\/routes\.js$/);
