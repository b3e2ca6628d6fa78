import { Banner, CheckIndicator, ListRow, Sheet, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '../../api';
import type { Level } from '../lesson';
import { useSetLevel } from '../queries';

const LEVELS: Level[] = ['beginner', 'intermediate', 'advanced'];

interface LevelSheetProps {
  level: Level;
  onClose: () => void;
}

export function LevelSheet({ level, onClose }: LevelSheetProps) {
  const { t } = useTranslation();
  const { mutate, error, isPending, variables } = useSetLevel();
  return (
    <Sheet
      visible
      title={t('vocabulary.level.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      {LEVELS.map(option => (
        <ListRow
          key={option}
          title={t(`vocabulary.level.${option}.name`)}
          subtitle={t(`vocabulary.level.${option}.description`)}
          trailing={
            isPending && variables === option ? (
              <ActivityIndicator />
            ) : (
              <CheckIndicator checked={option === level} />
            )
          }
          onPress={() => mutate(option, { onSuccess: onClose })}
        />
      ))}
      {error && <Banner tone="danger" message={getErrorMessage(error, t)} />}
      <Text variant="footnote" color="textMuted">
        {t('vocabulary.level.hint')}
      </Text>
    </Sheet>
  );
}
