interface PipLayout {
  size: number;
  /** The centre of each pip, relative to the centre of the artwork. */
  offsets: [x: number, y: number][];
}

// prettier-ignore
export const pipLayouts: Record<number, PipLayout> = {
  1: { size: 54, offsets: [[0, 0]] },
  2: { size: 32, offsets: [[0, -20], [0, 20]] },
  3: { size: 32, offsets: [[0, -19], [-18, 17], [18, 17]] },
  4: { size: 32, offsets: [[-17, -18], [17, -18], [-17, 20], [17, 20]] },
  5: { size: 25, offsets: [[-21, -22], [21, -22], [0, 2], [-21, 26], [21, 26]] },
  6: { size: 25, offsets: [[-15, -25], [15, -25], [-15, 2], [15, 2], [-15, 29], [15, 29]] },
  7: { size: 21, offsets: [[-13, -25], [13, -25], [-26, 2], [0, 2], [26, 2], [-13, 29], [13, 29]] },
  8: { size: 21, offsets: [[-13, -25], [13, -25], [-26, 2], [0, 2], [26, 2], [-26, 29], [0, 29], [26, 29]] },
  9: { size: 21, offsets: [[-25, -22], [0, -22], [25, -22], [-25, 4], [0, 4], [25, 4], [-25, 30], [0, 30], [25, 30]] },
  10: { size: 21, offsets: [[0, -37], [-25, -15], [0, -15], [25, -15], [-25, 9], [0, 9], [25, 9], [-25, 33], [0, 33], [25, 33]] },
};
