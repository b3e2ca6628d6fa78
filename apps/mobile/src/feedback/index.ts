export * from './ErrorBoundary';
export * from './LoadErrorState';
export * from './OfflineBanner';
