import { requireContext } from 'expo-router/build/testing-library/context-stubs';

// `require.context` is the bundler's, and Jest has none.
export const routes = requireContext(`${__dirname}/../../app`);
