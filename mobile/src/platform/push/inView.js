import { AppState } from 'react-native';

import { navigationRef } from '../navigation';

/** Whether the person is looking at the very thing that a notification would tell them of. */
export const isInView = ({ id }) =>
  Boolean(id) &&
  AppState.currentState === 'active' &&
  navigationRef.isReady() &&
  navigationRef.getCurrentRoute()?.params?.id === id;
