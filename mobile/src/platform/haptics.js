import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a motor rejects, and nothing depends on the buzz.
const ignore = () => {};

export const haptics = {
  tick: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  error: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
