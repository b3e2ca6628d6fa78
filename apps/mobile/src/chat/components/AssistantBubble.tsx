import { Character, createThemedStyles, Text, type CharacterAppearance } from '@xomnho/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormattedText, type Message } from '../../records';
import { findAttachment } from '../registry';
import { MessageAttachment } from './MessageAttachment';

const LARGE_CHARACTER_SIZE = 100;

interface CharacterRowProps extends CharacterAppearance {
  /** Enlarges the character, and lowers it onto the card that follows. */
  isAboveCard?: boolean;
  children: ReactNode;
}

export function CharacterRow({ children, isAboveCard, ...character }: CharacterRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Character
        {...character}
        size={isAboveCard ? LARGE_CHARACTER_SIZE : undefined}
        style={isAboveCard && styles.largeCharacter}
      />
      {children}
    </View>
  );
}

export function Bubble({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.bubble}>{children}</View>;
}

interface AssistantBubbleProps {
  message: Message;
  isAboveCard?: boolean;
}

export function AssistantBubble({ isAboveCard, message }: AssistantBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const assistantKey = message.assistantKey ?? 'money';
  const hasRowAttachment =
    message.attachment !== null && findAttachment(message.attachment.type)?.placement === 'row';
  return (
    <View style={styles.message} testID="assistant-message">
      <CharacterRow
        assistantKey={assistantKey}
        expression={message.expression ?? undefined}
        isAboveCard={isAboveCard && !hasRowAttachment}
      >
        <Bubble>
          <Text variant="label" tone={assistantKey} style={styles.name}>
            {t(`assistants.${assistantKey}.name`)}
          </Text>
          {message.text !== '' && <FormattedText text={message.text} />}
          {!hasRowAttachment && <MessageAttachment message={message} />}
        </Bubble>
      </CharacterRow>
      {hasRowAttachment && <MessageAttachment message={message} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  bubble: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: radius.xs,
    borderRadius: 22,
    boxShadow: shadows.sm.boxShadow,
    flexShrink: 1,
    paddingBottom: 10,
    paddingHorizontal: spacing[4],
    paddingTop: spacing[2],
  },
  largeCharacter: { marginBottom: -19 },
  message: { gap: spacing[3], zIndex: 1 },
  name: { marginBottom: -2 },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: 6 },
}));
