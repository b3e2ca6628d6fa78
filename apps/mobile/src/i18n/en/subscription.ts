import type { subscription as vi } from '../vi/subscription';

export const subscription: typeof vi = {
  premium: 'Premium',
  freePlan: 'Free plan',
  upgrade: 'Go Premium',
  viewPremium: 'See Premium',
  restore: 'Restore purchases',
  unlimited: 'Unlimited',
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  price: { monthly: '{{price}}/month', yearly: '{{price}}/year' },
  stores: { ios: 'the App Store', android: 'Google Play' },
  usage: {
    transactions: 'Transactions',
    savedTransactions: 'Saved transactions',
    photosToday: 'Photos today',
    photoReset: 'Photos reset at 00:00.',
    loadFailed: 'Your usage could not be loaded.',
  },
  limit: {
    transactions: {
      title: 'You have reached {{limit}} transactions',
      message: 'This one is not saved yet. Delete an older one or go Premium.',
    },
    partial: {
      title_one: 'There is only room for {{count}} more',
      title_other: 'There is only room for {{count}} more',
      message: 'Nothing is saved yet. Untick some, delete older ones or go Premium.',
    },
    photos: {
      title: 'No photos left today',
      message: 'They reset at 00:00. With Premium you can send {{photoCount}} a day.',
      premiumMessage: 'They reset at 00:00. Until then, you can type or speak.',
    },
    cardMessage: 'Not saved: the free plan is out of room.',
    openTransactions: 'Open list',
    readyToSave: 'There is room now. Try again to save it.',
  },
  benefits: {
    free: 'Free',
    dailyPhotos: 'Photos a day',
    assistants: 'All assistants',
    comparison: '{{label}}: free {{free}}, Premium {{premium}}',
    included: '{{label}}: in both plans',
  },
  paywall: {
    tagline: 'Never run out of room. {{photoCount}}× the photos.',
    plans: 'Choose a plan',
    eachMonth: 'each month',
    currentPlan: 'Current plan',
    saving: 'Save {{percent}}%',
    buyAnyway: 'Buy a new plan anyway',
    checkAgain: 'Check again',
    actions: {
      subscribe: 'Subscribe',
      change: 'Switch',
      retry: 'Try again',
    },
    terms: {
      monthly:
        'Renews automatically at {{price}} a month unless you cancel at least 24 hours before the next period. Cancel any time in {{store}}.',
      yearly:
        'Renews automatically at {{price}} a year unless you cancel at least 24 hours before the next period. Cancel any time in {{store}}.',
    },
    changeTerms: {
      monthly: 'The monthly price applies from your next renewal.',
      yearly: 'The yearly plan starts now, and the store credits your unused time.',
    },
    links: { terms: 'Terms', privacy: 'Privacy' },
  },
  activated: {
    title: 'Thank you from all of us!',
    message: 'Premium is on until {{date}}.',
    transactions: 'Unlimited transactions',
    photos: '{{photoCount}} photos a day',
    continue: 'Continue',
  },
  manage: {
    titles: {
      monthly: 'Manage monthly plan',
      yearly: 'Manage yearly plan',
      unknown: 'Manage Premium',
    },
    names: { monthly: 'Monthly Premium', yearly: 'Yearly Premium', unknown: 'Premium' },
    changeFrom: { monthly: 'Switch to yearly', yearly: 'Switch to monthly' },
    openStore: 'Manage in {{store}}',
    explanation: 'Cancel or change how you pay in {{store}}. Your records stay when Premium ends.',
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}} and will not renew',
    suspendedIn: 'On hold in {{store}}',
    activeUntil: 'Active until {{date}}',
    changesTo: {
      monthly: 'Switches to monthly on {{date}}',
      yearly: 'Switches to yearly on {{date}}',
    },
  },
  problems: {
    gracePeriod: {
      title: 'The renewal failed',
      message: 'Update your payment method to keep Premium.',
      action: 'Update',
    },
    suspended: {
      title: 'Premium is on hold',
      message: 'The payment failed. Update your payment method in {{store}} to turn it back on.',
      action: 'Update',
    },
    paused: {
      title: 'Your plan is paused',
      message: 'Resume it in {{store}} to turn Premium back on.',
      action: 'Resume',
    },
    secondPlan: {
      title: 'You have a second plan',
      message: 'Cancel it in {{store}}, so that you are not charged twice.',
      action: 'Manage',
    },
  },
  outcomes: {
    entitled: { title: 'Premium is on', message: 'Your plan has been restored.' },
    planChanged: { title: 'Plan changed', message: 'The store has your new plan.' },
    pending: {
      title: 'Waiting for payment',
      message: 'Premium turns on as soon as the store confirms it. No need to buy again.',
    },
    unverified: {
      title: 'Confirming your purchase',
      message: 'The receipt is saved on this device and will be sent again. No need to buy again.',
    },
    cancelled: { title: 'Cancelled', message: 'You have not been charged.' },
    notEntitled: {
      title: 'Your earlier plan is no longer active',
      message: 'The store returned that plan. Try again to start a new one.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Check that this device uses the store account you bought with.',
    },
    ownedByAnotherAccount: {
      title: 'This plan belongs to another account',
      message: 'Sign in to Xóm Nhỏ with the email you used when you bought it.',
    },
    differentStoreAccount: {
      title: 'Another store account pays for your plan',
      message: 'Switch plans with that account, so that you are not charged twice.',
    },
    suspended: {
      title: 'You already have a plan on hold',
      message:
        'It can still be charged. Turn it back on or cancel it in its store, so that you do not pay twice.',
    },
    rejected: {
      title: 'The receipt was not accepted',
      message: 'If you were charged, tap Restore purchases.',
    },
    storeUnreachable: { title: 'The store could not be reached', message: 'Please try again.' },
    serverUnreachable: {
      title: 'Xóm Nhỏ could not be reached',
      message: 'You have not been charged. Check your connection and try again.',
    },
    notAllowed: {
      title: 'This device cannot make purchases',
      message: 'Check your store account and the purchase restrictions on this device.',
    },
    offerUnavailable: {
      title: 'The store does not sell this plan',
      message: 'It is not available in your region yet. Please try again later.',
    },
    failed: { title: 'The store reported an error', message: 'Please try again.' },
  },
};
