import {
  Character,
  CheckIndicator,
  createThemedStyles,
  PressableScale,
  Text,
  useTheme,
} from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ASSISTANT_KEYS_BY_KIND, type PhotoKind } from '../pendingPhotos';

const KINDS: PhotoKind[] = ['receipt', 'meal'];

interface KindPickerProps {
  value: PhotoKind;
  onChange: (kind: PhotoKind) => void;
}

export function KindPicker({ onChange, value }: KindPickerProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('photos.kindLabel')} style={styles.options}>
      {KINDS.map(kind => {
        const assistantKey = ASSISTANT_KEYS_BY_KIND[kind];
        const { fill, surface } = tones[assistantKey];
        const isSelected = kind === value;
        return (
          <PressableScale
            key={kind}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, isSelected && { backgroundColor: surface, borderColor: fill }]}
            onPress={() => onChange(kind)}
          >
            <Character assistantKey={assistantKey} size={80} />
            <Text variant="button" align="center">
              {t(`photos.kinds.${kind}`)}
            </Text>
            <View style={styles.indicator}>
              <CheckIndicator checked={isSelected} tone={assistantKey} />
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  indicator: { position: 'absolute', right: 10, top: 10 },
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 2,
    flex: 1,
    padding: spacing[3],
  },
  options: { flexDirection: 'row', gap: spacing[3] },
}));
