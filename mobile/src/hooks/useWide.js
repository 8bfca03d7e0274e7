import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme/tokens';

/** Whether there is room for the side rail, and for a list beside its detail. */
export const useWide = () => useWindowDimensions().width >= layout.wideFrom;
