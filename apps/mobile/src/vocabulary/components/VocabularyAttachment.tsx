import { Button, Card, Divider } from '@xomnho/design';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenAssistantScreen } from '../../assistants';
import type { AttachmentProps } from '../../records';
import { EntryHeading } from './EntryHeading';
import { WordExample } from './WordExample';

export function VocabularyAttachment({ attachment }: AttachmentProps<'vocabulary'>) {
  const { t } = useTranslation();
  const openScreen = useOpenAssistantScreen();
  return (
    <Card style={styles.card} testID="vocabulary-attachment">
      {attachment.entries.map((entry, index) => (
        <Fragment key={entry.word}>
          {attachment.isLesson && index > 0 && <Divider />}
          <EntryHeading entry={entry} />
          {!attachment.isLesson && <WordExample entry={entry} />}
        </Fragment>
      ))}
      {attachment.isLesson && (
        <Button
          compact
          label={t('vocabulary.openLesson')}
          style={styles.button}
          onPress={() => openScreen({ screen: 'vocabulary' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 6 }, card: { gap: 10 } });
