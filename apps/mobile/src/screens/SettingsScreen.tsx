import { Card, Screen, ScreenHeader, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { version } from '../../package.json';
import { AssistantsRow, LanguageRow, ProfileRow, SignOutRow, ThemeRow } from '../settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<ScreenHeader title={t('settings.title')} />}>
      <Card variant="list">
        <ProfileRow />
      </Card>
      <Card variant="list">
        <AssistantsRow />
        <LanguageRow />
        <ThemeRow />
      </Card>
      <Card variant="list">
        <SignOutRow />
      </Card>
      <Text align="center" variant="caption" color="textSubtle">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
