import { createThemedStyles, GradientFill, Skeleton, spacing, useTheme } from '@xomnho/design';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLevel } from '../rules/catalog';
import type { Sale } from '../rules/pricing';
import { useGame } from '../useGame';
import { LevelUpDialog, TutorialDialog } from './GameDialogs';
import { GameHeader } from './GameHeader';
import { GamePanel, type SheetName } from './GamePanel';
import { MarketScene } from './MarketScene';
import { QueueBar } from './QueueBar';
import { RestockSheet } from './RestockSheet';
import { SaleFeedback } from './SaleFeedback';
import { StallSheet } from './StallSheet';

const SALE_FEEDBACK_DURATION_MS = 3_000;

export function FlowerShopGame({ onBack }: { onBack: () => void }) {
  const styles = useStyles();
  const { scene } = useTheme();
  const insets = useSafeAreaInsets();
  const { dispatch, game, isRestoring } = useGame();
  const [overlay, setOverlay] = useState<SheetName | 'levelUp' | null>(null);
  const [lastSale, setLastSale] = useState<Sale | null>(null);
  const level = getLevel(game.starCount);
  const gameProps = { dispatch, game };
  const closeOverlay = () => setOverlay(null);

  useEffect(() => {
    if (!lastSale) return;
    const timer = setTimeout(() => setLastSale(null), SALE_FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastSale]);

  function sellBouquet(sale: Sale) {
    dispatch({ type: 'sell' });
    setLastSale(sale);
    if (getLevel(game.starCount + sale.starCount) > level) setOverlay('levelUp');
  }

  return (
    <View style={styles.screen}>
      <View style={styles.stage}>
        <MarketScene game={game} />
        <View style={{ paddingTop: insets.top }}>
          <GradientFill
            colors={[scene.nightTop, scene.nightTop, scene.nightTop, `${scene.nightTop}00`]}
          />
          <GameHeader game={game} onBack={onBack} onOpenStall={() => setOverlay('stall')} />
        </View>
        {game.night.phase === 'open' && <QueueBar {...gameProps} />}
        {lastSale && <SaleFeedback key={game.starCount} sale={lastSale} />}
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing[3]) }]}>
        {isRestoring ? (
          <View style={styles.skeleton}>
            <Skeleton height={96} />
            <Skeleton height={52} />
          </View>
        ) : (
          <GamePanel {...gameProps} onOpenSheet={setOverlay} onSell={sellBouquet} />
        )}
      </View>
      <RestockSheet {...gameProps} visible={overlay === 'restock'} onClose={closeOverlay} />
      <StallSheet {...gameProps} visible={overlay === 'stall'} onClose={closeOverlay} />
      <LevelUpDialog level={level} visible={overlay === 'levelUp'} onClose={closeOverlay} />
      <TutorialDialog
        visible={!isRestoring && !game.isTutorialDone && overlay === null}
        onClose={() => dispatch({ type: 'finishTutorial' })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, scene }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: scene.nightTop },
  stage: { flex: 1 },
  panel: {
    maxHeight: '54%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  skeleton: { gap: spacing[3], padding: spacing[4] },
}));
