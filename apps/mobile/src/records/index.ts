import type { Feature } from '../session';
import { decideRecordsOperation } from './decisions';

export * from './components/CancelledCard';
export * from './components/ConfirmCardFrame';
export * from './components/FailedWriteActions';
export * from './components/FormattedText';
export * from './components/SavedCardFrame';
export * from './components/StatusNote';
export { decideRecordsOperation, type Decision } from './decisions';
export type * from './extension';
export * from './messageCache';
export { copyRecordEdits } from './recordEdits';
export type * from './types';
export * from './useIsDeliveryDelayed';
export * from './useRecordCard';

export const recordsFeature: Feature = { outboxOperations: [decideRecordsOperation] };
