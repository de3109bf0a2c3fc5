import { router, type Href } from 'expo-router';

/** Closes the screens that cover the tabs, so that Back does not return to them. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
