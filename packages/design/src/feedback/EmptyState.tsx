import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Character, type CharacterAppearance } from '../artwork/Character';
import { Button, type ButtonProps } from '../controls/Button';
import { useIsLargeText } from '../text/useIsLargeText';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { CharacterMessage } from './CharacterMessage';

const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;
const COMPACT_ARTWORK_SCALE = 0.7;

interface EmptyStateProps extends CharacterAppearance {
  title: string;
  message?: ReactNode;
  action?: ButtonProps;
  link?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** For an error state, pass `expression="concerned"` and a retry `action`. */
export function EmptyState({
  assistantKey,
  expression,
  title,
  message,
  action,
  link,
  style,
}: EmptyStateProps) {
  const { scene, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  // Smaller artwork keeps the action in the viewport.
  const scale = isLargeText || isShortWindow ? COMPACT_ARTWORK_SCALE : 1;
  return (
    <View style={[styles.container, isLargeText && styles.wideContainer, style]}>
      <View aria-hidden style={styles.artwork}>
        <Svg width={240 * scale} height={184 * scale} viewBox="0 0 240 184">
          <Path d="M34 176v-84a86 86 0 0 1 172 0v84Z" fill={tones[assistantKey].surface} />
          <Rect x={8} y={172} width={224} height={8} rx={4} fill={tones[assistantKey].fill} />
          <Path
            d="M22 154c-10-6-12-16-10-22c8 2 12 10 10 22c0-14 4-24 12-28c3 10-2 22-12 28Z"
            fill={scene.leaf}
          />
          <Path d="M12 153h21l-3 19H15Z" fill={scene.flowerPot} />
        </Svg>
        <Character
          assistantKey={assistantKey}
          expression={expression}
          size={148 * scale}
          style={[styles.character, { left: 46 * scale, top: 33 * scale }]}
        />
      </View>
      <CharacterMessage title={title} message={message} />
      <View style={[styles.actions, isLargeText && styles.wideActions]}>
        {action && <Button {...action} />}
        {link && <Button variant="link" {...link} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing[4] },
  wideContainer: { paddingHorizontal: spacing[2] },
  wideActions: { width: '100%' },
  artwork: { alignSelf: 'center', marginBottom: spacing[3] },
  character: { position: 'absolute' },
  actions: {
    alignSelf: 'center',
    width: 264,
    maxWidth: '100%',
    gap: spacing[1],
    marginTop: spacing[4],
  },
});
