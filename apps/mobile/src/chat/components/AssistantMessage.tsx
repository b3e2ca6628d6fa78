import { CollapsingView, createThemedStyles, FadeInView, motion } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CancelledCard,
  useRecordCard,
  type Message,
  type RecordCardDefinition,
  type RecordKind,
} from '../../records';
import { findRecordCard } from '../registry';
import { AssistantBubble, CharacterRow } from './AssistantBubble';
import { UnsupportedContentNote } from './MessageAttachment';

interface CardMessageProps {
  definition: RecordCardDefinition<RecordKind>;
  message: Message;
}

function CardMessage({ definition, message }: CardMessageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const card = useRecordCard(message, definition.queryKeys);

  if (card.state === 'proposed') {
    return (
      <View style={styles.message}>
        <AssistantBubble isAboveCard message={message} />
        <definition.ProposedCard card={card} />
      </View>
    );
  }
  const isSaved = card.state === 'saved';
  return (
    <CharacterRow
      assistantKey={card.tone}
      expression={isSaved && !card.isWaiting ? 'celebrating' : 'happy'}
    >
      <FadeInView duration={motion.duration.slow} style={styles.decidedCard}>
        {isSaved ? (
          <definition.SavedCard card={card} />
        ) : (
          <CancelledCard
            isWaiting={card.isWaiting}
            summaries={card.rows.map(row => definition.summarizeRecord(row.payload, t))}
          />
        )}
      </FadeInView>
    </CharacterRow>
  );
}

export function AssistantMessage({ message }: { message: Message }) {
  const styles = useStyles();
  const [firstRecord] = message.pendingRecords;
  const definition = firstRecord && findRecordCard(firstRecord.kind);
  if (definition) {
    return (
      <CollapsingView>
        <CardMessage definition={definition} message={message} />
      </CollapsingView>
    );
  }
  return (
    <View style={styles.message}>
      <AssistantBubble message={message} />
      {firstRecord && <UnsupportedContentNote />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  decidedCard: { flex: 1 },
  message: { gap: spacing[3] },
}));
