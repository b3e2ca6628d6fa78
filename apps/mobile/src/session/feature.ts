import type { ComponentType } from 'react';

import type { Services } from '../native';
import type { OutboxOperation } from '../storage';

/** What a feature adds to a signed-in session, apart from its screens. */
export interface Feature {
  outboxOperations?: OutboxOperation<unknown>[];
  /** Mounted inside the navigation container for as long as a user is signed in. */
  SessionEffects?: ComponentType;
  /** Deletes the files of a user whose rows were erased. An expired token keeps both. */
  eraseUserFiles?: (services: Services, userId: string) => Promise<void>;
  /** Clears what must not outlast the session, such as scheduled notifications. */
  eraseDeviceData?: (services: Services) => Promise<void>;
}
