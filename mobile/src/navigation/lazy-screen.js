import { lazy, useEffect, useState } from 'react';

// Long enough for the first screen's own requests to go first.
const PRELOAD_AFTER_MS = 1500;

/** React's `lazy`, which shows a spinner at first even if the code is there. Once preloaded, this draws at once. */
export function lazyScreen(load) {
  let Loaded;
  async function preload() {
    const module = await load();
    Loaded = module.default;
    return module;
  }
  const Lazy = lazy(preload);

  function LazyScreen(props) {
    // Chosen once, since swapping one for the other would reset the screen.
    const [Screen] = useState(() => Loaded ?? Lazy);
    return <Screen {...props} />;
  }
  return Object.assign(LazyScreen, { preload });
}

/** A companion that fetches these screens ahead, so that on the web none waits for its code, or fails offline. */
export const preloaderOf = (routes) =>
  function Preloader() {
    useEffect(() => {
      const preloadAll = () => Promise.allSettled(routes.map(({ screen }) => screen.preload?.()));
      const timer = setTimeout(preloadAll, PRELOAD_AFTER_MS);
      return () => clearTimeout(timer);
    }, []);
    return null;
  };
