import { Disclaimer } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenAssistantScreen } from '../../assistants';
import { SavedCardFrame, type RecordCardProps } from '../../records';
import { MealRow } from '../components/MealRow';

export function SavedMealCard({ card }: RecordCardProps<'meal'>) {
  const { t } = useTranslation();
  const openAssistantScreen = useOpenAssistantScreen();
  return (
    <SavedCardFrame
      card={card}
      savedLabel={t('nutrition.card.saved')}
      link={{
        label: t('nutrition.card.openDiary'),
        onPress: () => openAssistantScreen({ screen: 'nutrition' }),
      }}
    >
      <View style={styles.body}>
        {card.selectedRows.map(({ id, payload }) => (
          <MealRow key={id} isNarrow meal={payload} />
        ))}
        <Disclaimer message={t('nutrition.shortDisclaimer')} />
      </View>
    </SavedCardFrame>
  );
}

const styles = StyleSheet.create({ body: { paddingBottom: 6 } });
