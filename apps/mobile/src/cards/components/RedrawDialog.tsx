import { Button, DecisionRow, Dialog } from '@xomnho/design';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import { formatCardNames, type CardDraw } from '../spreads';

interface RedrawDialogProps {
  draw: CardDraw;
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function RedrawDialog({ draw, visible, onConfirm, onClose }: RedrawDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      onClose={onClose}
      character={{ assistantKey: 'cards', expression: 'thinking' }}
      title={t('cards.redraw.title')}
      message={t('cards.redraw.message', { names: formatCardNames(draw, t) })}
      actions={
        <DecisionRow>
          <Button variant="secondary" label={t('cards.redraw.keep')} onPress={onClose} />
          <Button
            icon={Shuffle}
            label={t('cards.redraw.action')}
            testID="confirm-redraw"
            onPress={onConfirm}
          />
        </DecisionRow>
      }
    />
  );
}
