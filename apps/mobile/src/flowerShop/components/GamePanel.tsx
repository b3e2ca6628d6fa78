import { Banner, Button, DecisionRow, spacing, type ButtonProps } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useOutboxItems, useSession } from '../../session';
import { evaluateSale, type Sale } from '../rules/pricing';
import { getCurrentOrder } from '../rules/state';
import { uploadOperation } from '../saves';
import type { GameProps } from '../useGame';
import { ForecastPanel } from './ForecastPanel';
import { OrderPanel } from './OrderPanel';
import { ResultPanel } from './ResultPanel';

export type SheetName = 'restock' | 'stall';

interface GamePanelProps extends GameProps {
  onOpenSheet: (name: SheetName) => void;
  onSell: (sale: Sale) => void;
}

function UploadFailureBanner() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const item = useOutboxItems(uploadOperation).find(({ status }) => status === 'failed');
  if (!item) return null;
  const action = { label: t('common.retry'), onPress: () => void outbox.retry(item.id) };
  return (
    <Banner
      action={action}
      message={t('flowerShop.uploadFailed')}
      style={styles.banner}
      tone="warning"
    />
  );
}

export function GamePanel({ dispatch, game, onOpenSheet, onSell }: GamePanelProps) {
  const { t } = useTranslation();
  const order = getCurrentOrder(game);
  const isClosed = game.night.phase === 'closed';
  const sheetName = isClosed ? 'stall' : 'restock';

  function getPrimaryButtonProps(): ButtonProps {
    if (isClosed) {
      return {
        label: t('flowerShop.result.next'),
        onPress: () => dispatch({ type: 'startNight' }),
      };
    }
    if (!order) {
      return {
        label: t('flowerShop.forecast.start'),
        onPress: () => dispatch({ type: 'openShop' }),
      };
    }
    if (game.bouquet.length === 0) return { disabled: true, label: t('flowerShop.order.empty') };
    const sale = evaluateSale(game, order);
    return {
      label: t('flowerShop.order.sell', { coins: sale.payment }),
      onPress: () => onSell(sale),
    };
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <UploadFailureBanner />
        {game.night.phase === 'preparing' && <ForecastPanel game={game} />}
        {order && <OrderPanel dispatch={dispatch} game={game} order={order} />}
        {isClosed && <ResultPanel game={game} />}
      </ScrollView>
      <DecisionRow style={styles.buttons}>
        <Button
          label={t(`flowerShop.${sheetName}.title`)}
          variant="secondary"
          onPress={() => onOpenSheet(sheetName)}
        />
        <Button variant="premium" {...getPrimaryButtonProps()} />
      </DecisionRow>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing[4], paddingTop: spacing[1], paddingBottom: spacing[2] },
  banner: { marginTop: spacing[3] },
  buttons: { marginHorizontal: spacing[4], marginTop: spacing[1] },
});
