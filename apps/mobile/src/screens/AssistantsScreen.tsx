import { useNavigation } from '@react-navigation/native';
import { Chip, Screen, ScreenHeader, spacing } from '@xomnho/design';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ASSISTANT_KEYS,
  AssistantTile,
  MAX_ACTIVE_ASSISTANT_COUNT,
  useOpenAssistantScreen,
} from '../assistants';
import { useCardsSummary } from '../cards';
import { useFlowerShopSummary } from '../flowerShop';
import { useInfoSummary } from '../info';
import { useMoneySummary } from '../money';
import { useNutritionSummary } from '../nutrition';
import { useUser } from '../session';
import { useVocabularySummary } from '../vocabulary';

export function AssistantsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = useOpenAssistantScreen();
  const activeCount = useUser().assistantKeys.length;
  const tiles = {
    money: {
      summary: useMoneySummary(),
      onPress: () => navigation.navigate('tabs', { screen: 'money' }),
    },
    english: {
      summary: useVocabularySummary(),
      onPress: () => openScreen({ screen: 'vocabulary' }),
    },
    nutrition: {
      summary: useNutritionSummary(),
      onPress: () => openScreen({ screen: 'nutrition' }),
    },
    info: { summary: useInfoSummary(), onPress: () => openScreen({ screen: 'info' }) },
    cards: { summary: useCardsSummary(), onPress: () => openScreen({ screen: 'cards' }) },
    leisure: { summary: useFlowerShopSummary(), onPress: () => openScreen({ screen: 'leisure' }) },
  };

  const pickerChip = (
    <Chip
      icon={Repeat2}
      label={t('hub.activeCount', { activeCount, maximum: MAX_ACTIVE_ASSISTANT_COUNT })}
      onPress={() => navigation.navigate('assistantPicker')}
    />
  );
  return (
    <Screen
      scroll
      header={<ScreenHeader title={t('common.tab.assistants')} actions={pickerChip} />}
    >
      <View style={styles.grid}>
        {ASSISTANT_KEYS.map(key => (
          <AssistantTile key={key} assistantKey={key} {...tiles[key]} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[3] },
});
