export * from './dates';
export * from './localDate';
export * from './numbers';
export * from './text';
export * from './useToday';
