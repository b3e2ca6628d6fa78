import { Card, Character, radius, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function DrawPrompt({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Character assistantKey="cards" expression="thinking" size={68} />
      <Card style={styles.bubble}>
        <Text variant="label" tone="cards">
          {t('assistants.cards.name')}
        </Text>
        <Text>{message}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing[1] },
  bubble: { flex: 1, gap: 0, paddingVertical: spacing[2], borderBottomLeftRadius: radius.xs },
});
