import type { BillingPlatform } from '../../src/native';

export interface StoreCommand {
  label: string;
  run: () => Promise<void> | void;
}

/** What the fake store needs from the phone or the browser. */
export interface StoreHost {
  platform: BillingPlatform;
  loadState: () => Promise<string | null>;
  saveState: (state: string) => Promise<void>;
  /** Makes the commands available to the developer, outside the app's screens. */
  registerCommands: (commands: StoreCommand[]) => void;
  /** Stands in for the store's management page, and resolves when it closes. */
  showManagementPage: (commands: StoreCommand[]) => Promise<void>;
}
