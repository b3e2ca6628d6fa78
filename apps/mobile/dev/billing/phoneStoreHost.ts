import { Alert, DevSettings, Platform } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { StoreCommand, StoreHost } from './storeHost';

const TITLE = 'Fake store';
const keychainOptions = { service: 'app.xomnho.fakeStore' };

async function runCommand({ run }: StoreCommand): Promise<void> {
  try {
    await run();
  } catch (error) {
    Alert.alert(TITLE, String(error));
  }
}

/** The commands are items of React Native's Dev Menu. */
export const phoneStoreHost: StoreHost = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  async loadState() {
    const entry = await getGenericPassword(keychainOptions);
    return entry ? entry.password : null;
  },
  async saveState(state) {
    await setGenericPassword('state', state, keychainOptions);
  },
  registerCommands(commands) {
    for (const command of commands) {
      DevSettings.addMenuItem(`Store: ${command.label}`, () => void runCommand(command));
    }
  },
  showManagementPage: commands =>
    new Promise(resolve =>
      Alert.alert(TITLE, undefined, [
        ...commands.map(command => ({
          text: command.label,
          onPress: () => resolve(runCommand(command)),
        })),
        { text: 'Close', style: 'cancel', onPress: () => resolve() },
      ])
    ),
};
