import {
  Badge,
  Banner,
  Button,
  DecisionRow,
  Divider,
  IconButton,
  Illustration,
  ListRow,
  Sheet,
  Text,
} from '@xomnho/design';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format';
import { FLOWER_DETAILS, listUnlockedFlowers, mapFlowers } from '../rules/catalog';
import type { Flower, FlowerCounts } from '../rules/catalog';
import { getPurchaseCost, getUnitCost } from '../rules/pricing';
import { canBuyFlowers } from '../rules/reducer';
import type { Game } from '../rules/state';
import type { GameSheetProps } from '../useGame';
import { CoinCount } from './CoinCount';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

const EMPTY_QUANTITIES = mapFlowers(() => 0);
const NOTABLE_COST_DEVIATION = 0.15;

interface RestockRowProps {
  flower: Flower;
  game: Game;
  quantities: FlowerCounts;
  onChange: (quantities: FlowerCounts) => void;
}

function RestockRow({ flower, game, quantities, onChange }: RestockRowProps) {
  const { t } = useTranslation();
  const name = t(`flowerShop.flowers.${flower}`);
  const { baseCost, price } = FLOWER_DETAILS[flower];
  const cost = getUnitCost(game, flower);
  const deviation = cost / baseCost - 1;
  const increasedQuantities = { ...quantities, [flower]: quantities[flower] + 1 };
  return (
    <ListRow
      leading={<Illustration name={`flower-${flower}`} />}
      title={name}
      subtitle={t('flowerShop.restock.details', { cost, price, stock: game.inventory[flower] })}
      trailingControl={
        <View style={styles.stepper}>
          <IconButton
            disabled={quantities[flower] === 0}
            icon={Minus}
            label={t('flowerShop.restock.decrease', { flower: name })}
            variant="muted"
            onPress={() => onChange({ ...quantities, [flower]: quantities[flower] - 1 })}
          />
          <Text
            align="center"
            aria-live="polite"
            maxFontSizeMultiplier={SCENE_FONT_SCALE}
            style={styles.quantity}
            variant="heading"
          >
            {quantities[flower]}
          </Text>
          <IconButton
            disabled={!canBuyFlowers(game, increasedQuantities)}
            icon={Plus}
            label={t('flowerShop.restock.increase', { flower: name })}
            variant="primary"
            onPress={() => onChange(increasedQuantities)}
          />
        </View>
      }
    >
      <View style={layoutStyles.wrappingRow}>
        {flower === game.night.popularFlower && (
          <Badge label={t('flowerShop.restock.popular')} tone="leisure" />
        )}
        {deviation <= -NOTABLE_COST_DEVIATION && (
          <Badge label={t('flowerShop.restock.cheap')} tone="accent" />
        )}
        {deviation >= NOTABLE_COST_DEVIATION && (
          <Badge label={t('flowerShop.restock.expensive')} tone="warning" />
        )}
      </View>
    </ListRow>
  );
}

export function RestockSheet({ dispatch, game, visible, onClose }: GameSheetProps) {
  const { t } = useTranslation();
  const [quantities, setQuantities] = useState(EMPTY_QUANTITIES);

  function closeSheet() {
    setQuantities(EMPTY_QUANTITIES);
    onClose();
  }

  function buyFlowers() {
    dispatch({ type: 'buyFlowers', quantities });
    closeSheet();
  }

  return (
    <Sheet
      closeLabel={t('common.close')}
      headerActions={<CoinCount coins={game.coins} />}
      title={t('flowerShop.restock.title')}
      visible={visible}
      onClose={closeSheet}
      footer={
        <DecisionRow>
          <Button label={t('flowerShop.restock.later')} variant="secondary" onPress={closeSheet} />
          <Button
            disabled={!canBuyFlowers(game, quantities)}
            label={t('flowerShop.restock.buy', {
              coins: formatNumber(getPurchaseCost(game, quantities)),
            })}
            variant="premium"
            onPress={buyFlowers}
          />
        </DecisionRow>
      }
    >
      {game.night.phase === 'open' && (
        <Banner message={t('flowerShop.restock.delivery')} tone="warning" />
      )}
      <View>
        {listUnlockedFlowers(game.starCount).map((flower, index) => (
          <Fragment key={flower}>
            {index > 0 && <Divider />}
            <RestockRow
              flower={flower}
              game={game}
              quantities={quantities}
              onChange={setQuantities}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  quantity: { minWidth: 32 },
});
