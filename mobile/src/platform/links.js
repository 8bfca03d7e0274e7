import * as Linking from 'expo-linking';

export const launchUrl = () => Linking.getInitialURL();

/** Calls `handler` with each link that is opened while the app runs. */
export function watchLinks(handler) {
  const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
  return () => subscription.remove();
}

let isLaunchUrlSpent = false;

/** Where a navigator starts. Each organization gets a new one, which must not follow the same link again. */
export const startingUrl = () => (isLaunchUrlSpent ? null : launchUrl());

export function forgetAddress() {
  isLaunchUrlSpent = true;
}

export const handOverToApp = null;
