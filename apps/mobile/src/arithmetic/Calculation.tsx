import { Text, useAnnouncement } from '@xomnho/design';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../format';
import type { AttachmentProps } from '../records';
import { evaluateExpression } from './evaluateExpression';
import { formatExpression } from './formatExpression';

const MAX_ANNOUNCED_AGE_MS = 5_000;

export function Calculation({ attachment, message }: AttachmentProps<'arithmetic'>) {
  const { t } = useTranslation();
  const result = useMemo(() => evaluateExpression(attachment.expression), [attachment.expression]);
  const [isNew] = useState(() => Date.now() - Date.parse(message.createdAt) < MAX_ANNOUNCED_AGE_MS);
  const answer = result.error ? t(`arithmetic.${result.error}`) : formatNumber(result.value);
  useAnnouncement(isNew ? answer : undefined);

  if (result.error) return <Text>{answer}</Text>;
  return (
    // The outer variant sets the line height, which must fit the result.
    <Text selectable variant="title">
      <Text variant="body" color="textMuted">
        {`${formatExpression(attachment.expression)} ${result.isRounded ? '≈' : '='} `}
      </Text>
      <Text variant="title" testID="calculation-result">
        {answer}
      </Text>
    </Text>
  );
}
