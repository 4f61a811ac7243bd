// A browser needs neither provider, and leaving them out keeps Reanimated out of the web bundle.
export { Fragment as NativeRoot } from 'react';
