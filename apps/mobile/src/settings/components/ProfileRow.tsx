import { InitialAvatar, ListRow } from '@xomnho/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../session';

interface ProfileRowProps {
  trailing?: ReactNode;
}

export function ProfileRow({ trailing }: ProfileRowProps) {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  return (
    <ListRow
      leading={<InitialAvatar name={displayName || email} size={48} />}
      subtitle={email}
      title={displayName || t('settings.noDisplayName')}
      trailing={trailing}
    />
  );
}
