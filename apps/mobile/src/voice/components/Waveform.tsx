import { interpolateProgress, useTheme, type AssistantKey } from '@xomnho/design';
import { Animated, StyleSheet, View } from 'react-native';

const BAR_WIDTH = 8;
const MIN_SCALE = 0.55;
const BAR_HEIGHTS: [AssistantKey, number[]][] = [
  ['money', [14, 20, 36]],
  ['english', [26, 56, 80]],
  ['nutrition', [48, 66, 96]],
  ['info', [62, 40, 72]],
  ['cards', [50, 28, 42]],
  ['leisure', [20, 14]],
];

/** `volume` is from 0 to 1. */
export function Waveform({ volume }: { volume: Animated.Value }) {
  const { tones } = useTheme();
  const transform = [{ scaleY: interpolateProgress(volume, MIN_SCALE, 1) }];
  return (
    <View aria-hidden style={styles.row}>
      {BAR_HEIGHTS.flatMap(([key, heights]) =>
        heights.map(height => (
          <Animated.View
            key={`${key}-${height}`}
            style={[styles.bar, { backgroundColor: tones[key].fill, height, transform }]}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: BAR_WIDTH / 2, width: BAR_WIDTH },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 7,
    height: 104,
    justifyContent: 'center',
  },
});
