import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { Screen, ScreenHeader } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { FlowerShopTile } from '../flowerShop';
import { CatalogSearch, type Catalog } from '../leisure';

type LeisureRoute = RouteProp<{ leisure?: { catalog?: Catalog; query?: string } }, 'leisure'>;

export function LeisureScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog, query } = useRoute<LeisureRoute>().params ?? {};
  const back = { label: t('common.back'), onPress: () => navigation.goBack() };
  return (
    <Screen scroll tone="leisure" header={<ScreenHeader back={back} title={t('leisure.title')} />}>
      <FlowerShopTile />
      <CatalogSearch key={`${catalog}:${query}`} initialCatalog={catalog} initialQuery={query} />
    </Screen>
  );
}
