import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useSession';
import { appMark } from '@/theme/appMark';
import { colors } from '@/theme/tokens';

import { LanguageButton } from './LanguageButton';

const MARK = { width: 78, height: 78 };
const GLOW = [colors.accent.row, colors.page];
const GLOW_BOX = [StyleSheet.absoluteFill, { bottom: '45%' }];

/** The frame of every screen outside an organization: an icon (else the app's mark), a title and one narrow column. */
export function AuthPage({ icon, title, subtitle, children }) {
  const user = useUser();
  return (
    <View role="main" className="flex-1 bg-page">
      <LinearGradient colors={GLOW} style={GLOW_BOX} />
      <Screen scroll transparent>
        {!user && (
          <View className="z-10 -mb-10 self-end">
            <LanguageButton />
          </View>
        )}
        <View className="w-full max-w-md grow justify-center gap-4 self-center py-4">
          <View className="items-center gap-2 pb-2">
            <View className="mb-3 h-20 w-20 items-center justify-center rounded-sheet border border-accent-tint bg-accent-row">
              {icon ? (
                <Icon icon={icon} tone="accent" size={36} />
              ) : (
                <Image source={appMark} accessibilityLabel="Crewline" style={MARK} />
              )}
            </View>
            <Text variant="title" className="text-center">
              {title}
            </Text>
            {subtitle ? (
              <Text tone="muted" className="text-center">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </Screen>
    </View>
  );
}
