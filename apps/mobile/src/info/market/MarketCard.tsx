import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api';
import { CardFooter } from '../components/CardFooter';
import { LEADING_QUOTE_COUNT, MarketCardFrame } from './MarketCardFrame';
import { QuoteTable } from './QuoteTable';

interface MarketCardProps {
  kind: Schemas['MarketKind'];
}

export function MarketCard({ kind }: MarketCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderBoard({ quotes, source }: Schemas['MarketBoard']) {
    const hiddenCount = quotes.length - LEADING_QUOTE_COUNT;
    const label = t('info.market.showMore', { hiddenCount });
    return (
      <>
        <QuoteTable
          kind={kind}
          quotes={isExpanded ? quotes : quotes.slice(0, LEADING_QUOTE_COUNT)}
        />
        <CardFooter
          source={source}
          expander={hiddenCount > 0 ? { label, isExpanded, onChange: setIsExpanded } : undefined}
        />
      </>
    );
  }

  return <MarketCardFrame kind={kind} renderBoard={renderBoard} />;
}
