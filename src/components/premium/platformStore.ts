import { Platform } from 'react-native';

const APPLE_STORE = {
  name: 'the App Store',
  accountName: 'Apple Account',
  manageUrl: 'https://apps.apple.com/account/subscriptions',
  reportsExpiry: true,
};

const GOOGLE_STORE = {
  name: 'Google Play',
  accountName: 'Google account',
  manageUrl: 'https://play.google.com/store/account/subscriptions',
  // `expiresAt` is the adapter's estimate there, and must not be shown.
  reportsExpiry: false,
};

/** The store that sells Premium on this phone. */
export const PLATFORM_STORE = Platform.OS === 'android' ? GOOGLE_STORE : APPLE_STORE;
