import Globe from 'lucide-react-native/icons/globe';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

export const GROUP_ICONS = { team: Users, location: MapPin, region: Map, partner: Globe };
