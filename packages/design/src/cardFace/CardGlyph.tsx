import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { sceneColors } from '../theme/colors';
import { customGlyphs } from './customGlyphs';
import { lucideGlyphs } from './lucideGlyphs';

export type CardGlyphName = keyof typeof customGlyphs | keyof typeof lucideGlyphs;

const GRID_SIZE = 24;
const MAX_OUTLINE_WIDTH = 1.9;
/** In grid units. A wider stroke covers the fill of a small glyph. */
const MAX_STROKE_WIDTH = 1.4;

interface CardGlyphProps {
  name: CardGlyphName;
  /** `x`, `y` and `size` are in the units of the card; `scale` converts them to points. */
  x: number;
  y: number;
  size: number;
  scale: number;
}

function isCustomGlyph(name: CardGlyphName): name is keyof typeof customGlyphs {
  return name in customGlyphs;
}

/** A gold glyph centred on `x`, `y`. */
export function CardGlyph({ name, x, y, size, scale }: CardGlyphProps) {
  const { cardInk, gold } = sceneColors;
  const length = size * scale;
  const strokeWidth = Math.min(MAX_STROKE_WIDTH, (MAX_OUTLINE_WIDTH * GRID_SIZE) / size);

  function renderGlyph() {
    if (!isCustomGlyph(name)) {
      const LucideGlyph = lucideGlyphs[name];
      // In one pass, the fill of a later shape would cover the lines of an earlier one.
      return (
        <>
          <LucideGlyph size={length} color={gold} fill={gold} strokeWidth={0} />
          <View style={StyleSheet.absoluteFill}>
            <LucideGlyph size={length} color={cardInk} strokeWidth={strokeWidth} />
          </View>
        </>
      );
    }
    return (
      <Svg width={length} height={length} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
        <G
          fill={gold}
          stroke={cardInk}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {customGlyphs[name]}
        </G>
      </Svg>
    );
  }

  return (
    <View
      style={{ position: 'absolute', left: x * scale - length / 2, top: y * scale - length / 2 }}
    >
      {renderGlyph()}
    </View>
  );
}
