import { router } from 'expo-router';

/** A reloaded browser tab has no screen underneath, so the Library stands in for it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
