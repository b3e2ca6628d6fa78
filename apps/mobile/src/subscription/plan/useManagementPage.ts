import { useToast } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices, type BillingPlatform } from '../../native';
import { useSession } from '../../session';
import { getFailureOutcome } from '../checkout';

const MANAGEMENT_URLS: Record<BillingPlatform, string> = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

/** Returns the function that opens the management page of the store that bills the user. */
export function useManagementPage(): (platform: BillingPlatform) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { billing } = useServices();
  const { queryClient } = useSession();

  async function openPage(platform: BillingPlatform): Promise<void> {
    if (platform === billing.platform) await billing.openManagementPage();
    else await Linking.openURL(MANAGEMENT_URLS[platform]);
    // StoreKit's page is a sheet inside the app, so no foreground event follows it.
    await queryClient.invalidateQueries();
  }

  return platform =>
    void openPage(platform).catch((error: unknown) =>
      showToast(t(`subscription.outcomes.${getFailureOutcome(error)}`, { returnObjects: true }))
    );
}
