export * from './canChi';
export * from './conversion';
export * from './formatting';
