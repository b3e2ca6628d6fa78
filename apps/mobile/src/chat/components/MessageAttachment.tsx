import { Text } from '@xomnho/design';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../records';
import { findAttachment } from '../registry';

export function UnsupportedContentNote() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSubtle">
      {t('chat.unsupportedContent')}
    </Text>
  );
}

export function MessageAttachment({ message }: { message: Message }) {
  const { attachment } = message;
  if (!attachment) return null;
  const definition = findAttachment(attachment.type);
  if (!definition) return <UnsupportedContentNote />;
  return createElement(definition.Component, { attachment, message });
}
