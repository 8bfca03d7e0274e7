import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';

const INDENT = 14;
const DEEPEST_INDENT = 4;

/**
 * Indents a group's row by its depth, beside the button that opens the groups below it. In a tree that
 * `isNested`, every row leaves room for that button.
 */
export function TreeRow({ row, isNested, onFlip, children }) {
  const { t } = useTranslation('audience');
  const { group, depth, canOpen, open } = row;
  const indent = Math.min(depth, DEEPEST_INDENT) * INDENT;
  return (
    <View className="flex-row items-center">
      <View style={{ width: indent }} />
      <View className="flex-1">{children}</View>
      {!canOpen && isNested && <View className="ms-1 w-touch" />}
      {canOpen && (
        <IconButton
          icon={open ? ChevronDown : ChevronRight}
          directional
          label={t('groupsBelow', { name: group.name })}
          aria-expanded={open}
          onPress={() => onFlip(group.id)}
          className="ms-1"
        />
      )}
    </View>
  );
}
