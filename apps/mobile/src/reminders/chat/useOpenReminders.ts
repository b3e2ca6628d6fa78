import { useNavigation } from '@react-navigation/native';

export function useOpenReminders(): (reminderId?: string) => void {
  const navigation = useNavigation();
  return reminderId =>
    navigation.navigate('tabs', {
      screen: 'calendar',
      params: { reminderId, segment: 'reminders' },
    });
}
