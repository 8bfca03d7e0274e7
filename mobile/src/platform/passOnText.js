import { Share } from 'react-native';

/** How this device hands a text to another app: 'share' opens the system's sheet. */
export const PASSING = 'share';

export const passOnText = (message) => Share.share({ message });
