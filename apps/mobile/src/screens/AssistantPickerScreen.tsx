import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Disclaimer,
  FieldError,
  Screen,
  ScreenHeader,
  spacing,
  Text,
  type AssistantKey,
} from '@xomnho/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api';
import { AssistantGrid, MAX_ACTIVE_ASSISTANT_COUNT, useSetAssistants } from '../assistants';
import { useUser } from '../session';

const FIRST_RUN_KEYS: AssistantKey[] = ['money'];

export function AssistantPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assistantKeys } = useUser();
  const isFirstRun = assistantKeys.length === 0;
  const [selectedKeys, setSelectedKeys] = useState(isFirstRun ? FIRST_RUN_KEYS : assistantKeys);
  const setAssistants = useSetAssistants();

  function saveSelection(): void {
    // On the first run the navigator itself replaces this screen with the tabs.
    const openChat = () => navigation.navigate('tabs', { screen: 'chat' }, { pop: true });
    setAssistants.mutate(selectedKeys, { onSuccess: isFirstRun ? undefined : openChat });
  }

  const back = { label: t('common.back'), onPress: () => navigation.goBack() };
  return (
    <Screen
      scroll
      edges={['top', 'bottom']}
      header={<ScreenHeader back={isFirstRun ? undefined : back} title={t('picker.title')} />}
      contentStyle={styles.content}
      footer={
        <>
          {setAssistants.error && <FieldError message={getErrorMessage(setAssistants.error, t)} />}
          <Button
            label={t('picker.save', {
              maximum: MAX_ACTIVE_ASSISTANT_COUNT,
              selectedCount: selectedKeys.length,
            })}
            loading={setAssistants.isPending}
            onPress={saveSelection}
          />
        </>
      }
    >
      <Text variant="footnote" color="textMuted">
        {t('picker.subtitle')}
      </Text>
      <AssistantGrid selectedKeys={selectedKeys} onChange={setSelectedKeys} />
      <Disclaimer icon={Sparkles} message={t('picker.sharedSkills')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing[1], paddingTop: 0 },
});
