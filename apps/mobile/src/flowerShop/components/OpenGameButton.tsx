import { useNavigation } from '@react-navigation/native';
import { Button } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

export function OpenGameButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      label={t('flowerShop.open')}
      variant="premium"
      onPress={() => navigation.navigate('flowerShop')}
    />
  );
}
