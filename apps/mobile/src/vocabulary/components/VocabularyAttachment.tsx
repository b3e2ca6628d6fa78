import { Button, Card, createThemedStyles } from '@xomnho/design';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAssistantScreen } from '../../assistants';
import type { AttachmentProps } from '../../records';
import { EntryHeading } from './EntryHeading';
import { WordExample } from './WordExample';

export function VocabularyAttachment({ attachment }: AttachmentProps<'vocabulary'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenAssistantScreen();
  return (
    <Card style={styles.card} testID="vocabulary-attachment">
      {attachment.entries.map(entry => (
        <Fragment key={entry.word}>
          <EntryHeading entry={entry} />
          {!attachment.isLesson && <WordExample entry={entry} />}
        </Fragment>
      ))}
      {attachment.isLesson && (
        <Button
          compact
          label={t('vocabulary.openLesson')}
          onPress={() => openScreen({ screen: 'vocabulary' })}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(theme => ({ card: { gap: theme.spacing[3] } }));
