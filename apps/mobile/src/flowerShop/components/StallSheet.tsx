import {
  Badge,
  Banner,
  Button,
  Illustration,
  ListRow,
  SectionHeader,
  Sheet,
  useIsLargeText,
} from '@xomnho/design';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format';
import {
  CUSTOMERS,
  DECORATION_DETAILS,
  DECORATIONS,
  FAVORITE_FLOWERS,
  FLOWER_DETAILS,
  getLevel,
  LEVEL_THRESHOLDS,
  type Customer,
  type Decoration,
} from '../rules/catalog';
import { canBuyDecoration } from '../rules/reducer';
import type { Game } from '../rules/state';
import type { GameProps, GameSheetProps } from '../useGame';
import { CoinCount } from './CoinCount';

function LockBadge({ level }: { level: number }) {
  const { t } = useTranslation();
  return <Badge icon={Lock} label={t('flowerShop.level', { level })} tone="neutral" />;
}

interface DecorationProps extends GameProps {
  decoration: Decoration;
}

function DecorationControl({ decoration, dispatch, game }: DecorationProps) {
  const { t } = useTranslation();
  const { cost, level } = DECORATION_DETAILS[decoration];
  if (game.decorations.includes(decoration)) {
    return <Badge label={t('flowerShop.stall.owned')} tone="accent" />;
  }
  if (level > getLevel(game.starCount)) return <LockBadge level={level} />;
  const coins = formatNumber(cost);
  const name = t(`flowerShop.decorations.${decoration}.name`);
  return (
    <Button
      compact
      aria-label={t('flowerShop.stall.buy', { coins, name })}
      disabled={!canBuyDecoration(game, decoration)}
      label={t('flowerShop.coins', { coins })}
      variant="premium"
      onPress={() => dispatch({ type: 'buyDecoration', decoration })}
    />
  );
}

function DecorationRow(props: DecorationProps) {
  const { decoration } = props;
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const control = (
    <View style={isStacked && styles.stackedControl}>
      <DecorationControl {...props} />
    </View>
  );
  return (
    <ListRow
      leading={<Illustration name={`decoration-${decoration}`} width={40} />}
      title={t(`flowerShop.decorations.${decoration}.name`)}
      subtitle={t(`flowerShop.decorations.${decoration}.effect`)}
      trailingControl={!isStacked && control}
    >
      {isStacked && control}
    </ListRow>
  );
}

function CustomerRow({ customer, game }: { customer: Customer; game: Game }) {
  const { t } = useTranslation();
  const favorite = FAVORITE_FLOWERS[customer];
  const { level } = FLOWER_DETAILS[favorite];
  const isKnown = game.knownFavorites.includes(customer);
  const lockBadge = level > getLevel(game.starCount) && <LockBadge level={level} />;
  return (
    <ListRow
      leading={<Illustration name={`customer-${customer}`} width={40} />}
      title={t(`flowerShop.customers.${customer}`)}
      subtitle={
        isKnown
          ? t('flowerShop.order.favorite', { flower: t(`flowerShop.flowers.${favorite}`) })
          : t(`flowerShop.favoriteHints.${customer}`)
      }
      trailing={isKnown ? <Illustration name={`flower-${favorite}`} /> : lockBadge}
    />
  );
}

export function StallSheet({ dispatch, game, visible, onClose }: GameSheetProps) {
  const { t } = useTranslation();
  const level = getLevel(game.starCount);
  const nextThreshold = LEVEL_THRESHOLDS[level];
  const progressMessage = nextThreshold
    ? t('flowerShop.stall.nextLevel', {
        level: level + 1,
        starCount: nextThreshold - game.starCount,
      })
    : t('flowerShop.stall.topLevel');
  return (
    <Sheet
      closeLabel={t('common.close')}
      headerActions={<CoinCount coins={game.coins} />}
      title={t('flowerShop.stall.title')}
      visible={visible}
      onClose={onClose}
    >
      <Banner icon={Star} message={progressMessage} tone="premium" />
      <View>
        <SectionHeader title={t('flowerShop.stall.decorations')} />
        {DECORATIONS.map(decoration => (
          <DecorationRow key={decoration} decoration={decoration} dispatch={dispatch} game={game} />
        ))}
      </View>
      <View>
        <SectionHeader title={t('flowerShop.stall.regulars')} />
        {CUSTOMERS.map(customer => (
          <CustomerRow key={customer} customer={customer} game={game} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ stackedControl: { alignItems: 'flex-start' } });
