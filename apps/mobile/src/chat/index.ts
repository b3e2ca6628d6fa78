import type { Feature } from '../session';
import { rerouteOperation, sendMessageOperation } from './operations';

export * from './components/ChatHeader';
export * from './components/Conversation';

export const chatFeature: Feature = { outboxOperations: [rerouteOperation, sendMessageOperation] };
