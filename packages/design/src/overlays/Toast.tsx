import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../artwork/Avatar';
import type { CharacterAppearance } from '../artwork/Character';
import type { Action } from '../feedback/Banner';
import { FadeInView } from '../motion/FadeInView';
import { PressableScale } from '../motion/PressableScale';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { size, spacing } from '../theme/tokens';

export interface ToastOptions {
  title: string;
  message?: string;
  character?: CharacterAppearance;
  action?: Action;
  /** Distance above the bottom safe area; the default clears the tab bar or a footer button. */
  bottomOffset?: number;
}

interface ToastProps extends ToastOptions {
  isInModal: boolean;
  onDismiss: () => void;
}

export function Toast({
  title,
  message,
  character,
  action,
  bottomOffset = size.tabBar + spacing[4],
  isInModal,
  onDismiss,
}: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = useIsLargeText() && Boolean(action);
  // At the bottom it would cover a sheet's buttons, or be hidden by the keyboard.
  const position =
    isInModal || Keyboard.isVisible()
      ? { top: insets.top + spacing[2] }
      : { bottom: insets.bottom + bottomOffset };

  return (
    <FadeInView
      role="status"
      style={[styles.toast, isStacked && styles.stackedToast, !action && styles.passive, position]}
    >
      {character && <Avatar {...character} size={44} style={styles.avatar} />}
      <View style={styles.body}>
        <Text variant="bodyStrong" color="onInverse">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="onInverse">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <PressableScale
          style={[styles.action, isStacked && styles.stackedAction]}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="button" color="onAccent" align="center">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  toast: {
    position: 'absolute',
    left: size.screenPadding,
    right: size.screenPadding,
    minHeight: size.button,
    paddingVertical: spacing[2],
    paddingLeft: spacing[4],
    paddingRight: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
    boxShadow: shadows.md.boxShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  stackedToast: { flexWrap: 'wrap', paddingRight: spacing[4], paddingBottom: spacing[4] },
  stackedAction: { width: '100%' },
  passive: { pointerEvents: 'none' },
  avatar: { marginLeft: -6 },
  body: { flex: 1 },
  action: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing[3],
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
}));
