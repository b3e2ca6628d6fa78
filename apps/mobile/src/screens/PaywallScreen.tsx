import { useNavigation } from '@react-navigation/native';

import { Paywall } from '../subscription';

export function PaywallScreen() {
  const navigation = useNavigation();

  // A plan change can finish after the user has left the screen.
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return <Paywall onClose={closeScreen} />;
}
