import { spacing, useIsLargeText, useToast, type AssistantKey } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ASSISTANT_KEYS, findViolatedLimit, toggleAssistant } from '../selection';
import { AssistantOption } from './AssistantOption';

interface AssistantGridProps {
  selectedKeys: AssistantKey[];
  onChange: (selectedKeys: AssistantKey[]) => void;
}

export function AssistantGrid({ selectedKeys, onChange }: AssistantGridProps) {
  const { t } = useTranslation();
  const { hideToast, showToast } = useToast();
  const isLargeText = useIsLargeText();
  const [refusedKey, setRefusedKey] = useState<AssistantKey | null>(null);

  function toggleOption(assistantKey: AssistantKey): boolean {
    const limit = findViolatedLimit(selectedKeys, assistantKey);
    setRefusedKey(limit && assistantKey);
    if (limit) {
      showToast({
        bottomOffset: isLargeText ? 84 : 72,
        character: { assistantKey, expression: 'concerned' },
        message: t(`picker.${limit}.message`),
        title: t(`picker.${limit}.title`),
      });
      return false;
    }
    hideToast();
    onChange(toggleAssistant(selectedKeys, assistantKey));
    return true;
  }

  return (
    <View style={styles.grid}>
      {ASSISTANT_KEYS.map(assistantKey => (
        <AssistantOption
          key={assistantKey}
          assistantKey={assistantKey}
          isRefused={assistantKey === refusedKey}
          isSelected={selectedKeys.includes(assistantKey)}
          onToggle={() => toggleOption(assistantKey)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[3] },
});
