import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Disclaimer, IconButton, Screen, ScreenHeader, useIsLargeText } from '@xomnho/design';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api';
import { DailyDraw, DrawHistorySheet, RecentDraws } from '../cards';

export type CardsScreenParams = { spread?: Schemas['CardSpread'] } | undefined;

type CardsScreenProps = NativeStackScreenProps<{ cards: CardsScreenParams }, 'cards'>;

export function CardsScreen({ navigation, route }: CardsScreenProps) {
  const { t } = useTranslation();
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  // Pinned at large text sizes, the disclaimer would take a quarter of the screen.
  const isDisclaimerPinned = !useIsLargeText();
  const disclaimer = <Disclaimer message={t('cards.disclaimer')} />;
  return (
    <Screen
      scroll
      tone="cards"
      testID="cards-screen"
      header={
        <ScreenHeader
          title={t('cards.title')}
          back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
          actions={
            <IconButton
              icon={History}
              label={t('cards.history.open')}
              onPress={() => setIsHistoryVisible(true)}
            />
          }
        />
      }
      footer={isDisclaimerPinned && disclaimer}
    >
      <DailyDraw
        selectedSpread={route.params?.spread}
        onSelectSpread={spread => navigation.setParams({ spread })}
      />
      {!isDisclaimerPinned && disclaimer}
      <RecentDraws />
      <DrawHistorySheet visible={isHistoryVisible} onClose={() => setIsHistoryVisible(false)} />
    </Screen>
  );
}
