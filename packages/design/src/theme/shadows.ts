export type ShadowSize = 'sm' | 'md' | 'lg';

interface ShadowToken {
  color: string;
  offsetY: number;
  blurRadius: number;
}

/** `boxShadow` is the same shadow as a style value, for controls and list cells. */
export type Shadows = Record<ShadowSize, ShadowToken & { boxShadow: string }>;

function buildShadow(color: string, offsetY: number, blurRadius: number): Shadows[ShadowSize] {
  return { color, offsetY, blurRadius, boxShadow: `0px ${offsetY}px ${blurRadius}px ${color}` };
}

export const lightShadows: Shadows = {
  sm: buildShadow('#7A52300F', 2, 8),
  md: buildShadow('#7A52301F', 8, 24),
  lg: buildShadow('#33263A33', 16, 40),
};

export const darkShadows: Shadows = {
  sm: buildShadow('#00000033', 2, 8),
  md: buildShadow('#00000052', 8, 24),
  lg: buildShadow('#0000007A', 16, 40),
};
