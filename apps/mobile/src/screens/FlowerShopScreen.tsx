import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { FlowerShopGame } from '../flowerShop';

export function FlowerShopScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <FlowerShopGame onBack={() => navigation.goBack()} />
    </>
  );
}
