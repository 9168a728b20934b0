import { type Href, router } from 'expo-router';

/** Opens a main destination, and first closes the screens that cover the navigation. */
export function openDestination(href: Href): void {
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
