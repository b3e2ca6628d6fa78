import { useNavigation } from '@react-navigation/native';

type TabParams = NonNullable<ReactNavigation.RootParamList['tabs']>;
type AssistantParams = Extract<TabParams, { screen: 'assistants' }>['params'];

/** Opens a screen of the Assistants tab from anywhere, with the hub below it for going back. */
export function useOpenAssistantScreen(): (target: NonNullable<AssistantParams>) => void {
  const navigation = useNavigation();
  return target =>
    navigation.navigate('tabs', {
      screen: 'assistants',
      params: { ...target, initial: false, pop: true } as AssistantParams,
    });
}
