import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

const SUN_FACE_COLOR = '#FFF1CF';

/** Shapes on a 24 x 24 grid; they inherit their fill and stroke. */
export const customGlyphs = {
  coffin: (
    <>
      <Path d="M9 2h6l4 6-3 14H8L5 8Z" />
      <Path d="M12 7v8M9.5 10h5" />
    </>
  ),
  cups: (
    <>
      <Path d="M10.5 14h3v5l3.5 3H7l3.5-3Z" />
      <Path d="M4.5 3h15c0 7-2.5 11.5-7.5 11.5S4.5 10 4.5 3Z" />
      <Path d="M5 7h14" />
    </>
  ),
  fox: (
    <>
      <Path d="m3 3 6 4h6l6-4 1 10-10 8-10-8Z" />
      <Path d="M2 13c5 0 9 2 10 8 1-6 5-8 10-8M8 11h.01M16 11h.01" />
    </>
  ),
  pentacles: (
    <>
      <Circle cx="12" cy="12" r="10" />
      <Path d="m12 5.5 1.9 4.2 4.5.4-3.4 3 1 4.4-4-2.3-4 2.3 1-4.4-3.4-3 4.5-.4Z" />
    </>
  ),
  ring: (
    <>
      <Circle fill="none" cx="12" cy="15" r="7" />
      <Path d="M9.5 2h5L16 4.5 12 8 8 4.5Z" />
    </>
  ),
  scythe: (
    <>
      <Path d="M19 2 15 22" />
      <Path d="M18.8 3C11 1 5 4 2 11c5-4 10-4.5 16-3Z" />
    </>
  ),
  snake: (
    <>
      <Path fill="none" d="M14 5H9a3.5 3.5 0 0 0 0 7h6a4 4 0 0 1 0 8H4M20 5h2.5" />
      <Ellipse cx="16.5" cy="5" rx="3.5" ry="2.6" />
    </>
  ),
  star: (
    <>
      <Path d="m12 1 2 6.2 4.4-1.6L16.8 10l6.2 2-6.2 2 1.6 4.4-4.4-1.6L12 23l-2-6.2-4.4 1.6L7.2 14 1 12l6.2-2-1.6-4.4L10 7.2Z" />
      <Circle cx="12" cy="12" r="2.4" />
    </>
  ),
  'sun-face': (
    <>
      <Path d="m12 .5 2.3 3.4 4-1.2.1 4.2 4 1.4L20 12l2.4 3.7-4 1.4-.1 4.2-4-1.2L12 23.5l-2.3-3.4-4 1.2-.1-4.2-4-1.4L4 12 1.6 8.3l4-1.4.1-4.2 4 1.2Z" />
      <Circle cx="12" cy="12" r="5.8" fill={SUN_FACE_COLOR} />
      <Path fill="none" d="M9.8 10.8v.5M14.2 10.8v.5M10.4 13.6q1.6 1.6 3.2 0" />
    </>
  ),
  swords: (
    <>
      <Path d="m12 1 3 4v11H9V5Z" />
      <Path d="M10.8 18h2.4v5h-2.4ZM6 16h12v2.4H6Z" />
    </>
  ),
  wands: (
    <>
      <Path d="M10.5 22 11 8h2l.5 14Z" />
      <Path d="M12 9C7 7 9 3 12 1c3 2 5 6 0 8Z" />
      <Path d="M13.5 15c1-3 3-4 6-3.5-.5 3-3 4-6 3.5Z" />
    </>
  ),
} satisfies Record<string, ReactElement>;
