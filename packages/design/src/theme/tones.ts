import { darkColors, lightColors, type Colors } from './colors';

export type AssistantKey = 'money' | 'english' | 'nutrition' | 'info' | 'cards' | 'leisure';
export type CategoryKey =
  | 'food'
  | 'transport'
  | 'shopping'
  | 'bills'
  | 'housing'
  | 'health'
  | 'education'
  | 'entertainment'
  | 'family'
  | 'gifts'
  | 'salary'
  | 'bonus'
  | 'investment'
  | 'other';
type StatusToneName = 'accent' | 'premium' | 'warning' | 'danger' | 'neutral';

/** The `info` assistant's tone also serves as the informational status tone. */
export type ToneName = AssistantKey | CategoryKey | StatusToneName;

export interface Tone {
  /** Panel background. */
  surface: string;
  /** Shapes and bars; text on it uses the `onFill` colour. */
  fill: string;
  /** Text and icons. */
  strong: string;
}

export type Tones = Record<ToneName, Tone>;

function buildStatusTones(colors: Colors): Record<StatusToneName, Tone> {
  return {
    accent: { surface: colors.accentSurface, fill: colors.accent, strong: colors.accentText },
    premium: { surface: colors.premiumSurface, fill: colors.premium, strong: colors.premiumText },
    warning: { surface: colors.warningSurface, fill: colors.warningFill, strong: colors.warning },
    danger: { surface: colors.dangerSurface, fill: colors.dangerFill, strong: colors.danger },
    neutral: { surface: colors.surfaceMuted, fill: '#C0B6C7', strong: colors.textMuted },
  };
}

export const lightTones: Tones = {
  ...buildStatusTones(lightColors),
  money: { surface: '#FFE7ED', fill: '#FFADC3', strong: '#A82D57' },
  english: { surface: '#FFF3C9', fill: '#FFD65E', strong: '#7A5700' },
  nutrition: { surface: '#E8F6D6', fill: '#A9D97A', strong: '#3B6B1A' },
  info: { surface: '#E0F1FF', fill: '#9BD0F8', strong: '#1D6195' },
  cards: { surface: '#EFE8FF', fill: '#C0ACF5', strong: '#6040B3' },
  leisure: { surface: '#FFEADB', fill: '#FFBE98', strong: '#9E4519' },
  food: { surface: '#FFE9D6', fill: '#FFAE70', strong: '#9C4709' },
  transport: { surface: '#DFF0FF', fill: '#84C3F5', strong: '#1B5F96' },
  shopping: { surface: '#FFE5EE', fill: '#FA9DBD', strong: '#A82A5B' },
  bills: { surface: '#FFF3C7', fill: '#F7D057', strong: '#775700' },
  housing: { surface: '#EDE6FF', fill: '#B6A1F2', strong: '#5E3EB2' },
  health: { surface: '#FFE5E2', fill: '#F7948D', strong: '#AD2F33' },
  education: { surface: '#E3E8FF', fill: '#98A9F5', strong: '#3A4BB0' },
  entertainment: { surface: '#F9E4FB', fill: '#DF9DE8', strong: '#88309A' },
  family: { surface: '#F5E8DC', fill: '#D6AE8A', strong: '#7C4E25' },
  gifts: { surface: '#D9F5F7', fill: '#72D2DB', strong: '#0B6973' },
  salary: { surface: '#D9F5E9', fill: '#6DD5B1', strong: '#0B6E57' },
  bonus: { surface: '#EEF5CC', fill: '#C2D962', strong: '#556600' },
  investment: { surface: '#DFF5DA', fill: '#8BD17F', strong: '#286D25' },
  other: { surface: '#EFEBF1', fill: '#C0B6C7', strong: '#5E5266' },
};

export const darkTones: Tones = {
  ...buildStatusTones(darkColors),
  money: { surface: '#4A2C48', fill: '#F79DB7', strong: '#FFB8CC' },
  english: { surface: '#3F361F', fill: '#F5CD57', strong: '#FFE18C' },
  nutrition: { surface: '#2B3A26', fill: '#A0D172', strong: '#C2E89C' },
  info: { surface: '#21354B', fill: '#8FC7F2', strong: '#A6D6FF' },
  cards: { surface: '#352C54', fill: '#B6A1F0', strong: '#D2C3FF' },
  leisure: { surface: '#462F28', fill: '#F7B48D', strong: '#FFCBAB' },
  food: { surface: '#483024', fill: '#FFAE70', strong: '#FFC599' },
  transport: { surface: '#22364C', fill: '#84C3F5', strong: '#A9D7FC' },
  shopping: { surface: '#48283A', fill: '#FA9DBD', strong: '#FFB9D1' },
  bills: { surface: '#40371F', fill: '#F7D057', strong: '#FBE18F' },
  housing: { surface: '#362D56', fill: '#B6A1F2', strong: '#D0C2FC' },
  health: { surface: '#4A282E', fill: '#F7948D', strong: '#FFB5B0' },
  education: { surface: '#2A3055', fill: '#98A9F5', strong: '#BDC8FF' },
  entertainment: { surface: '#41294B', fill: '#DF9DE8', strong: '#EEBDF5' },
  family: { surface: '#3E3129', fill: '#D6AE8A', strong: '#E8CAAE' },
  gifts: { surface: '#1E3C44', fill: '#72D2DB', strong: '#9CE4EB' },
  salary: { surface: '#1E3F39', fill: '#6DD5B1', strong: '#8FE6C9' },
  bonus: { surface: '#353B20', fill: '#C2D962', strong: '#D8E991' },
  investment: { surface: '#253C28', fill: '#8BD17F', strong: '#B0E5A6' },
  other: { surface: '#383141', fill: '#ABA0B5', strong: '#D3CADA' },
};
