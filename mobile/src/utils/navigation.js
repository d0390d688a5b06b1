import { router } from 'expo-router';

/** A screen that a link opened has nothing behind it, and goes home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Closes every screen above the tabs, and opens `path`. */
export function startOverAt(path) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
