import { Button, Card, createThemedStyles, Icon, IconButton, Text } from '@xomnho/design';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardControls } from '../useRecordCard';
import { StatusNote } from './StatusNote';

interface SavedCardFrameProps {
  card: CardControls;
  /** Names the destination: "Đã lưu vào Sổ tiền". */
  savedLabel: string;
  /** Opens the screen that lists the saved rows. */
  link: { label: string; onPress: () => void };
  /** One `ListRow` for each of `card.selectedRows`. */
  children: ReactNode;
}

export function SavedCardFrame({ card, children, link, savedLabel }: SavedCardFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="list" style={styles.card} testID="saved-card">
      {children}
      <View>
        <View style={styles.footer}>
          <View style={styles.status}>
            {card.isWaiting ? (
              <StatusNote status="waiting" text={t('records.waitingToSave')} />
            ) : (
              <>
                <Icon icon={CircleCheck} size={20} color="accentText" />
                <Text variant="label" color="textMuted" style={styles.statusText}>
                  {savedLabel}
                </Text>
              </>
            )}
          </View>
          <View style={styles.actions}>
            {!card.isWaiting && <Button variant="link" style={styles.link} {...link} />}
            <IconButton
              variant="plain"
              icon={Undo2}
              label={t('common.undo')}
              loading={card.sendingAction === 'undo'}
              testID="card-undo"
              onPress={() => void card.decide('undo')}
            />
          </View>
        </View>
        {card.error && <StatusNote status="failed" text={card.error.message} />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: { alignItems: 'center', flexDirection: 'row', marginLeft: 'auto', marginRight: -12 },
  card: { paddingTop: 6 },
  footer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  link: { paddingHorizontal: spacing[1] },
  status: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6, minHeight: 44 },
  statusText: { flexShrink: 1 },
}));
