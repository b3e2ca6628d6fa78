export const FLOWERS = ['daisy', 'rose', 'tulip', 'lotus', 'apricot', 'orchid'] as const;
export type Flower = (typeof FLOWERS)[number];
export type FlowerCounts = Record<Flower, number>;

export const FLOWER_DETAILS: Record<Flower, { baseCost: number; price: number; level: number }> = {
  daisy: { baseCost: 8, price: 14, level: 1 },
  rose: { baseCost: 12, price: 20, level: 1 },
  tulip: { baseCost: 15, price: 25, level: 1 },
  lotus: { baseCost: 18, price: 31, level: 2 },
  apricot: { baseCost: 20, price: 36, level: 4 },
  orchid: { baseCost: 28, price: 50, level: 6 },
};

export const FAVORITE_FLOWERS = {
  neighbor: 'rose',
  student: 'tulip',
  courier: 'daisy',
  grandmother: 'lotus',
  baker: 'apricot',
  painter: 'orchid',
} as const satisfies Record<string, Flower>;
export type Customer = keyof typeof FAVORITE_FLOWERS;
export const CUSTOMERS = Object.keys(FAVORITE_FLOWERS) as Customer[];

export const DECORATIONS = ['chime', 'jar', 'star', 'cat'] as const;
export type Decoration = (typeof DECORATIONS)[number];

export const DECORATION_DETAILS: Record<Decoration, { cost: number; level: number }> = {
  chime: { cost: 300, level: 3 },
  jar: { cost: 900, level: 5 },
  star: { cost: 2_500, level: 7 },
  cat: { cost: 5_000, level: 8 },
};

/** The stars needed for each level, starting with level 1. */
export const LEVEL_THRESHOLDS = [0, 10, 32, 65, 115, 185, 280, 400];
export const MAX_BOUQUET_SIZE = 6;
export const MAX_STOCK = 99;

export function getLevel(starCount: number): number {
  return LEVEL_THRESHOLDS.filter(threshold => starCount >= threshold).length;
}

export function listUnlockedFlowers(starCount: number): Flower[] {
  return FLOWERS.filter(flower => FLOWER_DETAILS[flower].level <= getLevel(starCount));
}

export function mapFlowers(getValue: (flower: Flower) => number): FlowerCounts {
  return {
    daisy: getValue('daisy'),
    rose: getValue('rose'),
    tulip: getValue('tulip'),
    lotus: getValue('lotus'),
    apricot: getValue('apricot'),
    orchid: getValue('orchid'),
  };
}

export function countFlower(stems: Flower[], flower: Flower): number {
  return stems.filter(stem => stem === flower).length;
}

export function listDistinctFlowers(stems: Flower[]): Flower[] {
  return [...new Set(stems)];
}

export function sumFlowers(getValue: (flower: Flower) => number): number {
  return FLOWERS.reduce((total, flower) => total + getValue(flower), 0);
}
