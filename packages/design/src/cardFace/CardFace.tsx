import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { sceneColors } from '../theme/colors';
import { typography } from '../theme/tokens';
import { lightTones, type AssistantKey } from '../theme/tones';
import { CardGlyph, type CardGlyphName } from './CardGlyph';
import { pipLayouts } from './pipLayouts';

const WIDTH = 108;
const HEIGHT = 176;
const CENTER_X = WIDTH / 2;
const ARTWORK_CENTER_Y = 84;
const MEDALLION_CENTER_Y = 78;
const RAY_COUNT = 16;
const MAX_LINE_LENGTH = 14;
const MAX_LARGE_NAME_LENGTH = 11;
const FRAME_COLOR = '#E2B557';
const HIGHLIGHT_COLOR = '#FFFFFF';
const ARCH_PATH = 'M11 140V70a43 43 0 0 1 86 0v70Z';
const SPARKLE_PATH = 'M0-10Q1.8-1.8 10 0Q1.8 1.8 0 10Q-1.8 1.8-10 0Q-1.8-1.8 0-10Z';

interface CardArtworkProps {
  glyph: CardGlyphName;
  tint: AssistantKey;
  /** Repeats `glyph` instead of showing it once in a medallion. */
  pipCount?: number;
  /** Shown below the medallion of a court card. */
  suitGlyph?: CardGlyphName;
}

interface CardFaceProps extends CardArtworkProps {
  name: string;
  numeral?: string;
  /** Rotates the artwork; the name and the numeral stay upright. */
  reversed?: boolean;
  width?: number;
}

/** A Tarot or Lenormand card. It has the same colours in both themes. */
export function CardFace({ name, numeral, reversed, width = WIDTH, ...artwork }: CardFaceProps) {
  const scale = width / WIDTH;
  const tone = lightTones[artwork.tint];
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} rx={12} fill={sceneColors.cardPaper} />
        <Rect
          x={4.5}
          y={4.5}
          width={99}
          height={167}
          rx={8}
          fill="none"
          stroke={FRAME_COLOR}
          strokeWidth={1.2}
        />
        <Path d={ARCH_PATH} fill={tone.fill} />
        <G opacity={0.5}>
          <Path d="M11 140v-16q20-12 43 0t43-4v20Z" fill={tone.surface} />
          <Path d="M11 140v-7q26 4 43-2t43 1v8Z" fill={HIGHLIGHT_COLOR} />
        </G>
        <Path d={ARCH_PATH} fill="none" stroke={sceneColors.cardInk} strokeWidth={1.5} />
        {[17, 91].map(x => (
          <Path
            key={x}
            d={SPARKLE_PATH}
            transform={`translate(${x} 25) scale(0.45)`}
            fill={FRAME_COLOR}
          />
        ))}
        {numeral && <CardLabel text={numeral} y={21} fontSize={11} />}
        <CardName name={name} />
      </Svg>
      <View
        style={[
          styles.artwork,
          { width, height: 2 * ARTWORK_CENTER_Y * scale },
          reversed && styles.reversed,
        ]}
      >
        <CardArtwork {...artwork} scale={scale} />
      </View>
    </View>
  );
}

function CardArtwork({
  glyph,
  tint,
  pipCount,
  suitGlyph,
  scale,
}: CardArtworkProps & { scale: number }) {
  const layout = pipCount ? pipLayouts[pipCount] : undefined;
  if (layout) {
    return layout.offsets.map(([x, y]) => (
      <CardGlyph
        key={`${x},${y}`}
        name={glyph}
        x={CENTER_X + x}
        y={ARTWORK_CENTER_Y + y}
        size={layout.size}
        scale={scale}
      />
    ));
  }
  return (
    <>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${2 * ARTWORK_CENTER_Y}`}>
        <G transform={`translate(${CENTER_X} ${MEDALLION_CENTER_Y})`}>
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <Path
              key={index}
              d={index % 2 === 0 ? 'M0-33v-5' : 'M0-33v-2'}
              transform={`rotate(${(index * 360) / RAY_COUNT})`}
              stroke={HIGHLIGHT_COLOR}
              strokeWidth={1.8}
              strokeLinecap="round"
            />
          ))}
          <Circle r={29} fill={lightTones[tint].surface} />
        </G>
      </Svg>
      <CardGlyph name={glyph} x={CENTER_X} y={MEDALLION_CENTER_Y} size={44} scale={scale} />
      {suitGlyph && <CardGlyph name={suitGlyph} x={CENTER_X} y={124} size={20} scale={scale} />}
    </>
  );
}

function CardName({ name }: { name: string }) {
  if (name.length <= MAX_LINE_LENGTH) {
    return (
      <CardLabel text={name} y={161} fontSize={name.length > MAX_LARGE_NAME_LENGTH ? 11 : 14} />
    );
  }
  const breakIndex = name.lastIndexOf(' ');
  return (
    <>
      <CardLabel text={name.slice(0, breakIndex)} y={153.5} fontSize={12} />
      <CardLabel text={name.slice(breakIndex + 1)} y={166} fontSize={12} />
    </>
  );
}

function CardLabel({ text, y, fontSize }: { text: string; y: number; fontSize: number }) {
  return (
    <Text
      x={CENTER_X}
      y={y}
      textAnchor="middle"
      fontFamily={typography.heading.fontFamily}
      fontSize={fontSize}
      fill={sceneColors.cardInk}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', top: 0, left: 0 },
  reversed: { transform: [{ rotate: '180deg' }] },
});
