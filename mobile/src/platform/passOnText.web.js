import Clipboard from 'react-native-web/dist/exports/Clipboard';

export const PASSING = 'copy';

// Not navigator.clipboard, which browsers offer only over HTTPS.
export const passOnText = async (text) => Clipboard.setString(text);
