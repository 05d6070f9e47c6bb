import { router } from 'expo-router';

/** A screen opened by a deep link has nothing beneath it, so it returns to the Dashboard. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
