import { useNavigation } from '@react-navigation/native';
import { Button, IconButton } from '@xomnho/design';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../session';
import { usePhotoCapture } from '../usePhotoCapture';

export function ComposerPhotoButton() {
  const { t } = useTranslation();
  const { assistantKeys } = useUser();
  const prefersMeal = assistantKeys.includes('nutrition') && !assistantKeys.includes('money');
  const { isChecking, sheets, startCapture } = usePhotoCapture(prefersMeal ? 'meal' : 'receipt');
  return (
    <>
      <IconButton
        variant="plain"
        icon={Camera}
        label={t('photos.title')}
        loading={isChecking}
        testID="composer-photo"
        onPress={startCapture}
      />
      {sheets}
    </>
  );
}

/** Opens the chat once a photo is chosen, because the confirm card appears there. */
export function MealPhotoButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isChecking, sheets, startCapture } = usePhotoCapture('meal', () =>
    navigation.navigate('tabs', { screen: 'chat' })
  );
  return (
    <>
      <Button
        icon={Camera}
        label={t('photos.captureMeal')}
        loading={isChecking}
        onPress={startCapture}
      />
      {sheets}
    </>
  );
}
