export * from './LoadErrorState';
export * from './OfflineBanner';
