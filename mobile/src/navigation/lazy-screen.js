import { useIsFetching } from '@tanstack/react-query';
import { lazy, useEffect, useState } from 'react';

// After the first screen's own requests are answered, and it has had time to draw.
const PRELOAD_AFTER_MS = 1000;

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
    const isBusy = useIsFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
    useEffect(() => {
      if (isBusy) return undefined;
      const preloadAll = () => Promise.allSettled(routes.map(({ screen }) => screen.preload?.()));
      const timer = setTimeout(preloadAll, PRELOAD_AFTER_MS);
      return () => clearTimeout(timer);
    }, [isBusy]);
    return null;
  };
