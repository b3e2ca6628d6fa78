import { Banner, CheckIndicator, IconTile, ListRow, Sheet, Text } from '@xomnho/design';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '../../api';
import type { Level } from '../lesson';
import { useSetLevel } from '../queries';

const LEVEL_OPTIONS = [
  { level: 'beginner', icon: Sprout },
  { level: 'intermediate', icon: Leaf },
  { level: 'advanced', icon: TreeDeciduous },
] as const;

interface LevelSheetProps {
  currentLevel: Level;
  visible: boolean;
  onClose: () => void;
}

export function LevelSheet({ currentLevel, visible, onClose }: LevelSheetProps) {
  const { t } = useTranslation();
  const mutation = useSetLevel();

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  function selectLevel(level: Level) {
    if (level === currentLevel) closeSheet();
    else mutation.mutate(level, { onSuccess: onClose });
  }

  return (
    <Sheet
      visible={visible}
      title={t('vocabulary.level.title')}
      closeLabel={t('common.close')}
      onClose={closeSheet}
    >
      <View role="radiogroup">
        {LEVEL_OPTIONS.map(({ level, icon }) => (
          <ListRow
            key={level}
            role="radio"
            aria-checked={level === currentLevel}
            disabled={mutation.isPending}
            leading={<IconTile icon={icon} tone="english" />}
            title={t(`vocabulary.level.${level}.name`)}
            subtitle={t(`vocabulary.level.${level}.description`)}
            trailing={
              mutation.isPending && mutation.variables === level ? (
                <ActivityIndicator />
              ) : (
                <CheckIndicator checked={level === currentLevel} />
              )
            }
            onPress={() => selectLevel(level)}
          />
        ))}
      </View>
      {mutation.error && <Banner tone="danger" message={getErrorMessage(mutation.error, t)} />}
      <Text variant="footnote" color="textMuted">
        {t('vocabulary.level.hint')}
      </Text>
    </Sheet>
  );
}
