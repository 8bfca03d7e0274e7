import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnread } from '@/hooks/useSession';
import { appMark } from '@/theme/appMark';
import { pageOf, routeNamed, TABS } from './registry';

const MARK = { width: 56, height: 56, alignSelf: 'center', marginBottom: 4 };

function TabButton({ tab, selected, rail, onPress }) {
  const { t } = useTranslation();
  const count = useUnread(tab.root.toLowerCase());
  const name = t(`tabs.${tab.root}`);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      label={count ? t('waiting', { name, number: count }) : name}
      onPress={onPress}
      className={clsx(
        'flex-col-reverse items-center justify-end gap-0.5 rounded-input py-2',
        !rail && 'flex-1',
      )}
    >
      {/* First in reading order, so that the visible name and count match the spoken label. */}
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
      <View
        className={clsx('h-8 w-14 items-center justify-center rounded-full', selected && 'bg-accent-tint')}
      >
        <Icon icon={tab.icon} tone={tone} size={22} />
        <CountBadge count={count} className="absolute -top-1 start-8" />
      </View>
    </Touchable>
  );
}

/** A tab's stack has no state of its own until something happens in it. */
function pageShownIn({ state, params }) {
  return routeNamed(state ? pageOf(state).name : params?.screen);
}

/** The bar at the bottom of a phone, or the `rail` at the side of a desk. */
export function TabBar({ state, navigation, insets, rail }) {
  const page = pageShownIn(state.routes[state.index]);
  if (!rail && (page?.composer || page?.hideTabs)) return null;

  const open = (route) => {
    // The stack hears this, and returns to its first screen if its tab was already open.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={rail ? { paddingTop: insets.top + 4 } : { paddingBottom: insets.bottom }}
      className={clsx(
        'border-line bg-bar',
        rail ? 'w-24 gap-2 border-e' : 'flex-row rounded-t-bar px-1 pt-1',
      )}
    >
      {rail && <Image source={appMark} aria-hidden style={MARK} />}
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]}
          rail={rail}
          selected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}
