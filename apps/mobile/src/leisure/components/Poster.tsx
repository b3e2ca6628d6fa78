import { Illustration, radius } from '@xomnho/design';
import { StyleSheet } from 'react-native';

// Real posters and covers rarely have a free licence, so each work gets an illustration.
const POSTER_NAMES = ['poster-0', 'poster-1', 'poster-2'] as const;

export const POSTER_SIZES = {
  compact: { height: 61, width: 44 },
  regular: { height: 92, width: 66 },
};

export type PosterSize = keyof typeof POSTER_SIZES;

interface PosterProps {
  /** The index of the work in its list. */
  index: number;
  size: PosterSize;
}

export function Poster({ index, size }: PosterProps) {
  const name = POSTER_NAMES[index % POSTER_NAMES.length] ?? 'poster-0';
  return <Illustration name={name} style={styles.poster} {...POSTER_SIZES[size]} />;
}

const styles = StyleSheet.create({ poster: { borderRadius: radius.sm, overflow: 'hidden' } });
