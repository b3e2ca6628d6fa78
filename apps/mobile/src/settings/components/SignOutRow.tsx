import { Button, Dialog, IconTile, ListRow } from '@xomnho/design';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPhotos } from '../../photos';
import { useSession, useSessionManager } from '../../session';

export function SignOutRow() {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const { outbox } = useSession();
  const outboxCount = useSyncExternalStore(outbox.subscribe, () => outbox.getItems().length);
  const unsentCount = outboxCount + usePendingPhotos().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <ListRow
        chevron
        dense
        leading={<IconTile icon={LogOut} size={32} tone="neutral" />}
        title={t('settings.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        character={{ assistantKey: 'info', expression: unsentCount ? 'concerned' : 'thinking' }}
        message={
          unsentCount
            ? t('settings.signOutUnsent', { count: unsentCount })
            : t('settings.signOutMessage')
        }
        title={t('settings.signOutTitle')}
        visible={isConfirming}
        onClose={closeDialog}
        actions={
          <>
            <Button
              label={t('settings.signOut')}
              variant={unsentCount ? 'danger' : 'primary'}
              onPress={() => void manager.signOut()}
            />
            <Button label={t('settings.staySignedIn')} variant="secondary" onPress={closeDialog} />
          </>
        }
      />
    </>
  );
}
