import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api';
import { CardHeader } from '../components/CardHeader';
import { CardPlaceholder } from '../components/CardPlaceholder';
import { FreshnessLabel } from '../components/FreshnessLabel';
import { InfoCard } from '../components/InfoCard';
import { useMarketBoard } from '../queries';

/** How many quotes a card shows until it is expanded. */
export const LEADING_QUOTE_COUNT = 2;

const APPEARANCES = {
  gold: { icon: Coins, tone: 'premium' },
  fx: { icon: ArrowRightLeft, tone: 'accent' },
} as const;

interface MarketCardFrameProps {
  kind: Schemas['MarketKind'];
  renderBoard: (board: Schemas['MarketBoard']) => ReactNode;
}

export function MarketCardFrame({ kind, renderBoard }: MarketCardFrameProps) {
  const { t } = useTranslation();
  const query = useMarketBoard(kind);
  const board = query.data;
  return (
    <InfoCard testID={`${kind}-card`}>
      <CardHeader {...APPEARANCES[kind]} title={t(`info.market.${kind}.title`)}>
        {board && (
          <FreshnessLabel resource="market" value={board} hasRequestFailed={query.isError} />
        )}
      </CardHeader>
      {board ? renderBoard(board) : <CardPlaceholder query={query} />}
    </InfoCard>
  );
}
