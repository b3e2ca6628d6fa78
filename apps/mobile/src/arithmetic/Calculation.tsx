import { Text, useAnnouncement } from '@xomnho/design';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../format';
import type { AttachmentProps } from '../records';
import { evaluateExpression } from './evaluateExpression';
import { formatExpression } from './formatExpression';

const MAX_ANNOUNCED_AGE_MS = 5_000;
// A larger result would wrap between its digits.
const MAX_FONT_SCALE = 1.3;

export function Calculation({ attachment, message }: AttachmentProps<'arithmetic'>) {
  const { t } = useTranslation();
  const result = useMemo(() => evaluateExpression(attachment.expression), [attachment.expression]);
  const [isNew] = useState(() => Date.now() - Date.parse(message.createdAt) < MAX_ANNOUNCED_AGE_MS);
  const answer = result.error ? t(`arithmetic.${result.error}`) : formatNumber(result.value);
  useAnnouncement(isNew ? answer : undefined);

  if (result.error) return <Text>{answer}</Text>;
  return (
    // The outer variant sets the line height, which must fit the result, and the sign's font, in
    // which "≈" differs from "=". The no-break space keeps the sign on the result's line.
    <Text selectable variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      <Text variant="body" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatExpression(attachment.expression)}
      </Text>
      {result.isRounded ? ' ≈\u00a0' : ' =\u00a0'}
      <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} testID="calculation-result">
        {answer}
      </Text>
    </Text>
  );
}
