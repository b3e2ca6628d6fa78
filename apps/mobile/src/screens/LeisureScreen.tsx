import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { Screen, ScreenHeader, useReducedMotion } from '@xomnho/design';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FlowerShopTile } from '../flowerShop';
import { CatalogSearch, type Catalog } from '../leisure';

type LeisureRoute = RouteProp<{ leisure?: { catalog?: Catalog; query?: string } }, 'leisure'>;

export function LeisureScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog, query } = useRoute<LeisureRoute>().params ?? {};
  const back = { label: t('common.back'), onPress: () => navigation.goBack() };
  const scrollRef = useRef<ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  // On a small screen, the game's tile leaves no room for the results.
  const scrollToSearch = (y: number) =>
    scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      tone="leisure"
      header={<ScreenHeader back={back} title={t('leisure.title')} />}
    >
      <FlowerShopTile />
      <CatalogSearch
        key={`${catalog}:${query}`}
        initialCatalog={catalog}
        initialQuery={query}
        onResultsLayout={scrollToSearch}
      />
    </Screen>
  );
}
