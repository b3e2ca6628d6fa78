import { DEFAULT_LOCALE, type Locale } from '../i18n';
import { useValue, type ValueDefinition } from '../storage';
import { useSession, useSessionManager } from './contexts';

export type ThemePreference = 'system' | 'light' | 'dark';

export const themePreference: ValueDefinition<ThemePreference> = {
  key: 'theme',
  defaultValue: 'system',
};

/** The language before sign-in. After sign-in it follows the user's account. */
export const localePreference: ValueDefinition<Locale> = {
  key: 'locale',
  defaultValue: DEFAULT_LOCALE,
};

type ValueState<Value> = [Value, (value: Value) => void];

/** A value of the device, which outlasts a sign-out. */
export function useDeviceValue<Value>(definition: ValueDefinition<Value>): ValueState<Value> {
  const { deviceValues } = useSessionManager();
  return [useValue(deviceValues, definition), value => void deviceValues.set(definition, value)];
}

/** A value of the signed-in user, kept on this device until sign-out. */
export function useUserValue<Value>(definition: ValueDefinition<Value>): ValueState<Value> {
  const { values } = useSession();
  return [useValue(values, definition), value => void values.set(definition, value)];
}
