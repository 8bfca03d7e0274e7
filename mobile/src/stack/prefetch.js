import { Platform } from 'react-native';
import { firstLoadsSettled } from '@/api/cache/refresh';
import { loadCode } from '@/hooks/useLazyCode';
import { keepAppFiles } from '@/platform/appFiles';
import { currentSession } from '@/redux/store';
import { isAllowed, ROUTES } from './registry';
import { loadAuthStack } from './signedOutScreens';

// Frames and not milliseconds, so that a slow device gets longer to draw.
const FRAMES_TO_DRAW = 15;

const neededOffline = (route) => route.offline || route.sheet || route.name === route.tab;

function isAllowedSomewhere(route) {
  const { user, memberships } = currentSession();
  return memberships?.some((membership) => isAllowed(route, membership, user));
}

async function prefetch() {
  // Downloads would compete with the first screen's content.
  if (Platform.OS === 'web') {
    await firstLoadsSettled();
    for (let frame = 0; frame < FRAMES_TO_DRAW; frame++) await new Promise(requestAnimationFrame);
  }
  // One that fails here is tried again when it is opened.
  const routes = ROUTES.filter(neededOffline).filter(isAllowedSomewhere);
  const loaders = [...routes.map((route) => route.load), loadAuthStack];
  await Promise.allSettled(loaders.map(loadCode));
  keepAppFiles();
}

let started;

/** Loads the everyday screens ahead, once: a browser cannot fetch their code when it is offline. */
export const prefetchScreens = () => (started ??= prefetch());
