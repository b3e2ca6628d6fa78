import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';

interface ScallopsProps {
  count: number;
  /** Distance between drawn scallops: 1 draws all, 2 draws the odd indexes. */
  step: 1 | 2;
  height: number;
  arcHeight: number;
  color: string;
  style: StyleProp<ViewStyle>;
}

// Each scallop is 20 units wide; the view box stretches to the parent's width.
function Scallops({ count, step, height, arcHeight, color, style }: ScallopsProps) {
  let path = '';
  for (let index = step - 1; index < count; index += step) {
    path += `M${index * 20} 0h20v${height - arcHeight}a10 ${arcHeight} 0 0 1 -20 0Z`;
  }
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${count * 20} ${height}`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}

interface ScallopEdgeProps {
  tone: ToneName;
}

/** The lower edge of a header whose background is the tone's `surface`. */
export function ScallopEdge({ tone }: ScallopEdgeProps) {
  const color = useTheme().tones[tone].surface;
  return (
    <Scallops count={17} step={1} height={10} arcHeight={8} color={color} style={styles.edge} />
  );
}

interface AwningProps {
  tone: ToneName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function Awning({ tone, height = 40, style }: AwningProps) {
  const color = useTheme().tones[tone].fill;
  return (
    <View style={[styles.container, style]}>
      <Scallops
        count={7}
        step={1}
        height={height}
        arcHeight={9.5}
        color={color}
        style={styles.canopy}
      />
      <Scallops
        count={7}
        step={2}
        height={height}
        arcHeight={9.5}
        color={color}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  edge: { marginTop: -1 },
  canopy: { opacity: 0.42 },
});
