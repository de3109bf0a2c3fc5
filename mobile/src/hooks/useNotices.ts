import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { invalidateLiveQueries } from '@/services/eventInvalidation';
import { subscribeToEvents } from '@/services/eventSocket';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

/** Opens the screen that a notice names. The router would open any other URL outside the app. */
export function openNoticeRoute(route: string): void {
  if (/^\/(?!\/)/.test(route)) router.navigate(route as Href);
}

function showNotice({ type, message, route }: Schemas['Event']): void {
  if (type !== 'notice' || !message) return;
  const action = route
    ? { label: i18n.t('reminders.view'), onPress: () => openNoticeRoute(route) }
    : undefined;
  showToast({ message, action });
  // A change by an operator's command sends no event of its own.
  void invalidateLiveQueries();
}

/** Shows the server's notices, such as a cancellation by a manager, as toasts. */
export function useNotices(): void {
  useEffect(() => subscribeToEvents(showNotice), []);
}
