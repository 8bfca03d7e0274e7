// Imported and then exported: a re-export would bring all of Paper into the bundle.
import { Divider } from 'react-native-paper';

export { Divider };
