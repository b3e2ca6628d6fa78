import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CharacterMessage, type CharacterMessageProps } from '../feedback/CharacterMessage';
import { useIsLargeText } from '../text/useIsLargeText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Overlay } from './Overlay';
import { usePresence } from './usePresence';

interface DialogProps extends CharacterMessageProps {
  visible: boolean;
  /** Called by the scrim and Android back. */
  onClose: () => void;
  /** Stacked buttons, or one `DecisionRow`. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  actions,
  character,
  children,
  ...messageProps
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Large text needs the character's height to keep the actions in view.
  const hasCharacter = !useIsLargeText();
  const { isMounted, progress } = usePresence(visible);
  if (!isMounted) return null;

  return (
    <Overlay visible={visible} progress={progress} label={messageProps.title} onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.dialog, { opacity: progress }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <CharacterMessage {...messageProps} character={hasCharacter ? character : undefined} />
            {children}
            {actions}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  container: { flex: 1, justifyContent: 'center', padding: 28, pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.lg.boxShadow,
  },
  content: { gap: spacing[3], padding: 20, paddingTop: 28 },
}));
