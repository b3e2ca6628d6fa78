import type { ComponentType } from 'react';

import type { Services } from '../native';
import type { OutboxOperation } from '../storage';

/** What a feature adds to a signed-in session, apart from its screens. */
export interface Feature {
  outboxOperations?: OutboxOperation<unknown>[];
  /** Mounted inside the navigation container for as long as a user is signed in. */
  SessionEffects?: ComponentType;
  /** Clears what the feature keeps outside SQLite. */
  eraseDeviceData?: (services: Services) => Promise<void>;
}
