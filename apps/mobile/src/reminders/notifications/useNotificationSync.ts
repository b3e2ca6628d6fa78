import { focusManager } from '@tanstack/react-query';
import { useToast } from '@xomnho/design';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnniversaries } from '../../calendar';
import { useServices } from '../../native';
import { useDeviceValue, useSession } from '../../session';
import { useReminders } from '../queries';
import { reconcileNotifications } from './reconcile';
import {
  hasRequestedPermissionValue,
  NOTIFICATION_ACCESS_QUERY_KEY,
  useNotificationAccess,
} from './useNotificationAccess';

function usePermissionRequest(isNeeded: boolean): void {
  const { notifier } = useServices();
  const { queryClient } = useSession();
  const [hasRequested, setHasRequested] = useDeviceValue(hasRequestedPermissionValue);

  const requestPermission = useEffectEvent(async () => {
    await notifier.requestPermission();
    await queryClient.invalidateQueries({ queryKey: NOTIFICATION_ACCESS_QUERY_KEY });
    setHasRequested(true);
  });
  useEffect(() => {
    if (isNeeded && !hasRequested) void requestPermission();
  }, [isNeeded, hasRequested]);
}

/** Reconciles at launch, after sign-in, on foreground and after each change. */
export function useNotificationSync(): void {
  const { i18n, t } = useTranslation();
  const { notifier } = useServices();
  const { showToast } = useToast();
  const access = useNotificationAccess();
  const { reminders, query: remindersQuery } = useReminders();
  const { anniversaries, query: anniversariesQuery } = useAnniversaries();
  const isLoading = remindersQuery.isPending || anniversariesQuery.isPending;
  const isIncomplete = !remindersQuery.data || !anniversariesQuery.data;

  usePermissionRequest(reminders.length + anniversaries.length > 0);

  const syncNotifications = useEffectEvent(() => {
    reconcileNotifications(notifier, { reminders, anniversaries, isIncomplete }).catch(() =>
      showToast({ title: t('reminders.scheduleFailed') })
    );
  });
  // The lists are new arrays after any outbox change, such as a chat message.
  const sourcesKey = JSON.stringify([reminders, anniversaries]);
  useEffect(() => {
    if (isLoading) return;
    syncNotifications();
    return focusManager.subscribe(isFocused => isFocused && syncNotifications());
  }, [access, i18n.language, isIncomplete, isLoading, sourcesKey]);
}
