import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';

/**
 * Links for someone signed out. Help and Privacy have addresses of their own. Signing in keeps the address that the
 * visitor came with, so that it opens once they are in.
 */
export function visitorLinking(screens) {
  let awaited = '/app/';
  return {
    config: { path: 'app', initialRouteName: 'SignIn', screens },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state) awaited = path;
      return state;
    },
    getPathFromState: (state, config) =>
      screens[findFocusedRoute(state).name] ? getPathFromState(state, config) : awaited,
  };
}
