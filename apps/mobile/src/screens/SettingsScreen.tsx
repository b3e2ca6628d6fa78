import { Card, Screen, ScreenHeader, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import { LegalLinks } from '../auth';
import {
  AssistantsRow,
  DeleteAccountRow,
  LanguageRow,
  ProfileRow,
  SignOutRow,
  ThemeRow,
} from '../settings';
import { PlanCard, PlanNotice, RestoreRow, TierBadge, UsageSummary } from '../subscription';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<ScreenHeader title={t('settings.title')} />}>
      <Card style={styles.accountCard}>
        <ProfileRow trailing={<TierBadge />} />
        <UsageSummary />
      </Card>
      <PlanNotice />
      <PlanCard />
      <Card variant="list">
        <AssistantsRow />
        <LanguageRow />
        <ThemeRow />
        <RestoreRow />
      </Card>
      <Card variant="list">
        <SignOutRow />
        <DeleteAccountRow />
      </Card>
      <View style={styles.footer}>
        <LegalLinks />
        <Text align="center" variant="caption" color="textSubtle">
          {t('settings.version', { version })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountCard: { gap: spacing[1], paddingBottom: spacing[3], paddingTop: spacing[2] },
  footer: { marginTop: -spacing[3] },
});
