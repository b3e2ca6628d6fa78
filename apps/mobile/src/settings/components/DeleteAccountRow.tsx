import { useMutation } from '@tanstack/react-query';
import { Banner, Button, Dialog, FieldError, IconTile, ListRow } from '@xomnho/design';
import Crown from 'lucide-react-native/icons/crown';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, readResponse } from '../../api';
import { useSession, useSessionManager, useUser } from '../../session';
import { useManagementPage, useSubscription } from '../../subscription';

function SubscriptionWarning() {
  const { t } = useTranslation();
  const openManagementPage = useManagementPage();
  const isPremium = useUser().tier === 'premium';
  // A lapsed purchase can still be charged, during billing retry.
  const platform = useSubscription().data?.platform;
  if (!isPremium && !platform) return null;
  return (
    <>
      <Banner icon={Crown} message={t('settings.deleteSubscriptionWarning')} tone="premium" />
      {platform && (
        <Button
          label={t('settings.openStore')}
          variant="link"
          onPress={() => openManagementPage(platform)}
        />
      )}
    </>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { api } = useSession();
  const manager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => readResponse(api.DELETE('/me')),
    onSuccess: () => manager.signOut(),
  });

  function closeDialog(): void {
    if (deletion.isPending) return;
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        chevron
        dense
        leading={<IconTile icon={Trash} size={32} tone="danger" />}
        title={t('settings.deleteAccount')}
        titleTone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        character={{ assistantKey: 'info', expression: 'thinking' }}
        message={t('settings.deleteMessage')}
        title={t('settings.deleteTitle')}
        visible={isConfirming}
        onClose={closeDialog}
        actions={
          <>
            <Button
              icon={Trash}
              label={t('settings.deleteAccount')}
              loading={deletion.isPending}
              testID="confirm-account-deletion"
              variant="danger"
              onPress={() => deletion.mutate()}
            />
            <Button
              disabled={deletion.isPending}
              label={t('settings.keepAccount')}
              variant="secondary"
              onPress={closeDialog}
            />
          </>
        }
      >
        <SubscriptionWarning />
        {deletion.error && <FieldError message={getErrorMessage(deletion.error, t)} />}
      </Dialog>
    </>
  );
}
