import { useNavigation } from '@react-navigation/native';
import { Button, CharacterMessage, Sheet, Text } from '@xomnho/design';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../native';
import { getRenewalPlanId, type Subscription } from '../queries';
import { useManagementPage } from './useManagementPage';

interface ManagePlanSheetProps {
  renewalText: string;
  subscription: Subscription | undefined;
  visible: boolean;
  onClose: () => void;
}

export function ManagePlanSheet(props: ManagePlanSheetProps) {
  const { onClose, renewalText, subscription, visible } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openManagementPage = useManagementPage();
  const devicePlatform = useServices().billing.platform;
  const platform = subscription?.platform ?? devicePlatform;
  const store = t(`subscription.stores.${platform}`);
  const renewalPlanId = getRenewalPlanId(subscription);
  const title = t(`subscription.manage.names.${subscription?.plan ?? 'unknown'}`);

  function openPaywall(): void {
    onClose();
    navigation.navigate('paywall');
  }

  const footer = (
    <>
      {/* A purchase in this device's store cannot replace one in the other store. */}
      {renewalPlanId && platform === devicePlatform && (
        <Button
          variant="premium"
          icon={Repeat}
          label={t(`subscription.manage.changeFrom.${renewalPlanId}`)}
          onPress={openPaywall}
        />
      )}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('subscription.manage.openStore', { store })}
        onPress={() => openManagementPage(platform)}
      />
      <Button variant="link" label={t('common.close')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      aria-label={title}
      closeLabel={t('common.close')}
      footer={footer}
      visible={visible}
      onClose={onClose}
    >
      <CharacterMessage
        character={{ assistantKey: 'money', expression: 'happy' }}
        message={renewalText}
        title={title}
      />
      <Text variant="caption" color="textSubtle" align="center">
        {t('subscription.manage.explanation', { store })}
      </Text>
    </Sheet>
  );
}
