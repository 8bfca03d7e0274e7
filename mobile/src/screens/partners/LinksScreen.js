import KeyRound from 'lucide-react-native/icons/key-round';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { useLinks } from '@/api/partners';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { LinkCard } from './components/LinkCard';

export default function LinksScreen({ navigation }) {
  const { t } = useTranslation('partners');
  return (
    <DetailScreen title={t('links.title')} scroll={false}>
      <QueryList
        query={useLinks()}
        empty={{ icon: Link2, message: t('links.empty') }}
        header={
          <SettingsGroup>
            <SettingsRow
              icon={Link2}
              label={t('offer.title')}
              description={t('offer.when')}
              onPress={() => navigation.navigate('OfferGroup')}
            />
            <SettingsRow
              icon={KeyRound}
              label={t('accept.title')}
              description={t('accept.when')}
              onPress={() => navigation.navigate('AcceptOffer')}
            />
          </SettingsGroup>
        }
        renderItem={({ item }) => (
          <LinkCard link={item} onPress={() => navigation.navigate('Link', { id: item.id })} />
        )}
      />
    </DetailScreen>
  );
}
