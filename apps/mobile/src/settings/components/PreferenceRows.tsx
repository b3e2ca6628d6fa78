import { useNavigation } from '@react-navigation/native';
import { AvatarStack, IconTile, ListRow, useToast } from '@xomnho/design';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { themePreference, useDeviceValue, useUpdateUser, useUser } from '../../session';
import { ChoiceRow } from './ChoiceRow';

export function AssistantsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assistantKeys } = useUser();
  const names = assistantKeys.map(key => t(`assistants.${key}.name`)).join(', ');
  return (
    <ListRow
      aria-label={`${t('settings.assistants')}: ${names}`}
      chevron
      dense
      leading={<IconTile icon={Store} size={32} tone="accent" />}
      title={t('settings.assistants')}
      trailing={<AvatarStack assistantKeys={assistantKeys} size={34} />}
      onPress={() => navigation.navigate('assistantPicker')}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const user = useUser();
  const updateUser = useUpdateUser();
  const onError = (error: Error) => showToast({ title: getErrorMessage(error, t) });
  return (
    <ChoiceRow
      icon={Languages}
      labels={t('settings.languages', { returnObjects: true })}
      title={t('settings.language')}
      tone="info"
      value={user.locale}
      onChange={locale => updateUser.mutate({ locale }, { onError })}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  const [theme, setTheme] = useDeviceValue(themePreference);
  return (
    <ChoiceRow
      icon={SunMoon}
      labels={t('settings.themes', { returnObjects: true })}
      optionIcons={{ system: Smartphone, light: Sun, dark: Moon }}
      title={t('settings.theme')}
      tone="cards"
      value={theme}
      onChange={setTheme}
    />
  );
}
