import {
  Banner,
  Button,
  Card,
  createThemedStyles,
  DecisionRow,
  Divider,
  Icon,
  ScallopEdge,
  Text,
  useTheme,
  type IconComponent,
} from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardControls } from '../useRecordCard';
import { StatusNote } from './StatusNote';

interface ConfirmCardFrameProps {
  card: CardControls;
  /** The content of the tinted panel, usually a `ConfirmCardTitle` and the main value. */
  header: ReactNode;
  /** Rows, which the frame separates with dividers. */
  children?: ReactNode;
  /** Shown between the rows and the buttons, such as a disclaimer. */
  footer?: ReactNode;
  saveLabel?: string;
  /** Replaces `card.decide('save')`, for a card that validates first. */
  onSave?: () => void;
  /** A button on the banner that shows `card.error`. */
  errorAction?: { label: string; onPress: () => void };
}

export function ConfirmCardFrame(props: ConfirmCardFrameProps) {
  const { card, children, errorAction, footer, header, onSave, saveLabel } = props;
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const { sendingAction } = card;

  return (
    <Card variant="flush" shadow="md" testID="confirm-card">
      <View style={sendingAction && styles.locked}>
        <View style={[styles.header, { backgroundColor: tones[card.tone].surface }]}>{header}</View>
        <ScallopEdge tone={card.tone} />
        <View style={styles.rows}>
          {Children.toArray(children).map((row, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
        </View>
      </View>
      <View style={styles.footer}>
        {footer}
        {card.error && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={card.error.message}
            action={errorAction}
          />
        )}
        {card.isWaiting && <StatusNote status="waiting" text={t('records.waitingToUndo')} />}
        <DecisionRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            disabled={sendingAction === 'save'}
            loading={sendingAction === 'cancel'}
            testID="card-cancel"
            onPress={() => void card.decide('cancel')}
          />
          <Button
            icon={Check}
            label={saveLabel ?? t('common.save')}
            disabled={card.selectedRowCount === 0 || sendingAction === 'cancel'}
            loading={sendingAction === 'save'}
            testID="card-save"
            onPress={onSave ?? (() => void card.decide('save'))}
          />
        </DecisionRow>
      </View>
    </Card>
  );
}

interface ConfirmCardTitleProps {
  card: CardControls;
  title: string;
  icon?: IconComponent;
}

export function ConfirmCardTitle({ card, icon, title }: ConfirmCardTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      {icon && <Icon icon={icon} size={18} tone={card.tone} />}
      <Text role="heading" variant="label" tone={card.tone} style={styles.titleText}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing[2], padding: spacing[4], paddingTop: 6 },
  header: { paddingLeft: spacing[4], paddingRight: spacing[3], paddingTop: 10 },
  // An edit made while the request is in flight would not be saved.
  locked: { pointerEvents: 'none' },
  rows: { paddingHorizontal: spacing[4] },
  title: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing[2] },
  titleText: { flexShrink: 1 },
}));
