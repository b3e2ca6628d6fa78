import {
  Button,
  Card,
  Character,
  radius,
  spacing,
  Text,
  useIsLargeText,
  type ButtonProps,
} from '@xomnho/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** In a shorter window, a button below the message is outside the viewport. */
const MIN_BUTTON_LAST_WINDOW_HEIGHT = 740;

interface DrawPromptProps {
  message: string;
  action: ButtonProps;
}

export function DrawPrompt({ message, action }: DrawPromptProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isButtonFirst = useIsLargeText() || height < MIN_BUTTON_LAST_WINDOW_HEIGHT;
  const button = <Button icon={Sparkles} {...action} />;
  return (
    <>
      {isButtonFirst && button}
      <View style={styles.row}>
        <Character assistantKey="cards" expression="thinking" size={68} />
        <Card style={styles.bubble}>
          <Text variant="label" tone="cards">
            {t('assistants.cards.name')}
          </Text>
          <Text>{message}</Text>
        </Card>
      </View>
      {!isButtonFirst && button}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing[1] },
  bubble: { flex: 1, paddingVertical: spacing[2], borderBottomLeftRadius: radius.xs },
});
