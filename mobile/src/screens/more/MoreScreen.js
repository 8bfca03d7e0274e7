import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/screen/TabScreen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { MenuContext } from '@/context/MenuContext';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.More')} scroll>
      <SettingsGroup>
        {useContext(MenuContext).map(({ name, menu }) => (
          <SettingsRow
            key={name}
            icon={menu.icon}
            label={t(menu.label)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </SettingsGroup>
    </TabScreen>
  );
}
