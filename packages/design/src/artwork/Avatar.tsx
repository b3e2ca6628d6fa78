import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import type { AssistantKey, ToneName } from '../theme/tones';
import { Character, type CharacterAppearance } from './Character';

const CHARACTER_SCALE = 0.84;
const INITIAL_TONES: ToneName[] = [
  'money',
  'info',
  'cards',
  'nutrition',
  'leisure',
  'english',
  'gifts',
];

interface AvatarProps extends CharacterAppearance {
  size?: number;
  style?: StyleProp<ViewStyle>;
}

function useCircleStyle(tone: ToneName, size: number) {
  const backgroundColor = useTheme().tones[tone].surface;
  return [useStyles().circle, { width: size, height: size, backgroundColor }];
}

export function Avatar({ assistantKey, expression, size = 40, style }: AvatarProps) {
  return (
    <View style={[useCircleStyle(assistantKey, size), style]}>
      <Character
        assistantKey={assistantKey}
        expression={expression}
        size={Math.round(size * CHARACTER_SCALE)}
      />
    </View>
  );
}

interface AvatarStackProps {
  assistantKeys: readonly AssistantKey[];
  size?: number;
}

export function AvatarStack({ assistantKeys, size }: AvatarStackProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {assistantKeys.map(assistantKey => (
        <Avatar
          key={assistantKey}
          assistantKey={assistantKey}
          size={size}
          style={styles.stackItem}
        />
      ))}
    </View>
  );
}

interface InitialAvatarProps {
  name: string;
  /** The default is derived from `name`, so one person keeps one colour. */
  tone?: ToneName;
  size?: number;
}

function selectTone(name: string): ToneName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return INITIAL_TONES[checksum % INITIAL_TONES.length] ?? 'neutral';
}

export function InitialAvatar({ name, tone, size = 40 }: InitialAvatarProps) {
  // The given name is the last word of a Vietnamese name.
  const givenName = name.normalize('NFC').trim().split(/\s+/).pop() ?? '';
  const [initial = ''] = givenName.toUpperCase();
  const toneName = tone ?? selectTone(givenName);
  return (
    <View aria-hidden style={useCircleStyle(toneName, size)}>
      <Text variant={size > 40 ? 'heading' : 'button'} tone={toneName} maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.full },
  stack: { flexDirection: 'row', paddingLeft: 3 },
  stackItem: { marginLeft: -3, borderWidth: 2, borderColor: theme.colors.surface },
}));
