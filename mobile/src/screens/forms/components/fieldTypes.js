import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hash from 'lucide-react-native/icons/hash';
import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';

export const TYPE_ICONS = {
  shortText: Type,
  longText: TextAlignStart,
  number: Hash,
  singleChoice: CircleDot,
  multipleChoice: SquareCheck,
  date: Calendar,
  photo: Camera,
  signature: Signature,
  yesNo: ToggleLeft,
};

export const typeOptions = (t) =>
  Object.entries(TYPE_ICONS).map(([value, icon]) => ({ value, icon, label: t(`forms:types.${value}`) }));
