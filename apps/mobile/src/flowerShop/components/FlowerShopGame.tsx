import { createThemedStyles, GradientFill, Skeleton, spacing, useTheme } from '@xomnho/design';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLevel } from '../rules/catalog';
import type { Sale } from '../rules/pricing';
import { useGame } from '../useGame';
import { GameHeader } from './GameHeader';
import { GamePanel, type SheetName } from './GamePanel';
import { layoutStyles } from './layoutStyles';
import { LevelUpDialog } from './LevelUpDialog';
import { MarketScene } from './MarketScene';
import { RestockSheet } from './RestockSheet';
import { SaleFeedback } from './SaleFeedback';
import { StallSheet } from './StallSheet';
import { TutorialDialog } from './TutorialDialog';

const SALE_FEEDBACK_DURATION_MS = 3_000;

export function FlowerShopGame({ onBack }: { onBack: () => void }) {
  const styles = useStyles();
  const { nightTop } = useTheme().scene;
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
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <GradientFill colors={[nightTop, nightTop, `${nightTop}00`]} />
        <GameHeader game={game} onBack={onBack} onOpenStall={() => setOverlay('stall')} />
      </View>
      <View style={layoutStyles.fill}>
        <MarketScene game={game} />
        {lastSale && game.night.phase !== 'preparing' && (
          <SaleFeedback key={game.starCount} sale={lastSale} />
        )}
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
  // The scene's backdrop extends under the header.
  header: { zIndex: 1 },
  panel: {
    maxHeight: '56%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  skeleton: { gap: spacing[3], padding: spacing[4] },
}));
