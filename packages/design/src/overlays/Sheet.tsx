import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { createTiming, interpolateProgress, useAnimatedValue } from '../motion/animation';
import { useReducedMotion } from '../motion/useReducedMotion';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion, spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { usePresence } from './usePresence';

const DRAG_CLOSE_DISTANCE = 80;

export interface SheetProps {
  visible: boolean;
  /** Called by the close button, the scrim, a downward drag and Android back; it may refuse. */
  onClose: () => void;
  /** The accessible name of the close button, which is shown beside `title`. */
  closeLabel: string;
  title?: string;
  /** The accessible name of a sheet without `title`. */
  'aria-label'?: string;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Set to false when the children contain their own list. */
  scroll?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  /** iOS requires a sheet or dialog that opens above this one to be among these children. */
  children?: ReactNode;
}

function useDragToClose(onClose: () => void) {
  const dragOffset = useAnimatedValue(0);
  const { panHandlers } = useMemo(() => {
    const resetOffset = () => createTiming(dragOffset, 0, motion.duration.slow).start();
    return PanResponder.create({
      // Modal claims any touch that no child claims at its start.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy }) => {
        resetOffset();
        if (dy > DRAG_CLOSE_DISTANCE) onClose();
      },
      onPanResponderTerminate: resetOffset,
    });
  }, [dragOffset, onClose]);
  return { dragOffset, panHandlers };
}

export function Sheet({
  visible,
  onClose,
  closeLabel,
  title,
  'aria-label': label = title,
  headerActions,
  footer,
  scroll = true,
  contentStyle,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const { isMounted, progress } = usePresence(visible);
  const { dragOffset, panHandlers } = useDragToClose(onClose);
  if (!isMounted) return null;

  const translateY = Animated.add(
    interpolateProgress(progress, isReducedMotion ? 0 : windowHeight, 0),
    dragOffset
  );
  const paddingBottom = Math.max(insets.bottom, spacing[4]);

  return (
    <Overlay
      visible={visible}
      progress={progress}
      label={label}
      onClose={onClose}
      keyboardVerticalOffset={spacing[3] - paddingBottom}
    >
      <View style={[styles.spacer, { minHeight: insets.top + spacing[3] }]} />
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom, transform: [{ translateY }] },
          isReducedMotion && { opacity: progress },
        ]}
      >
        <View {...panHandlers} style={styles.dragArea}>
          <View style={styles.handle} />
          {title ? (
            <View style={styles.header}>
              <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
              </Text>
              {headerActions}
              <IconButton icon={X} label={closeLabel} variant="muted" onPress={onClose} />
            </View>
          ) : null}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.content, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size }) => ({
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  dragArea: {
    userSelect: 'none',
    gap: spacing[2],
    paddingVertical: spacing[2],
    paddingHorizontal: size.screenPadding,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.surfaceStrong,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing[3], paddingHorizontal: size.screenPadding, paddingVertical: spacing[1] },
  footer: { gap: spacing[2], paddingHorizontal: size.screenPadding, paddingTop: spacing[2] },
}));
