import { requireContext } from 'expo-router/build/testing-library/context-stubs';

// `require.context` is the bundler's, and Jest has none.
const createRouteContext = () => requireContext(`${__dirname}/../../app`);

export let routes = createRouteContext();

/** On Android, expo-router restores the last navigation state for as long as `routes` is the same. */
export function resetRoutes() {
  routes = createRouteContext();
}
