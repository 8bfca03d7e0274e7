import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePartners } from '@/api/partners';
import { ExportButton } from '@/components/files/ExportButton';
import { SearchField } from '@/components/fields/SearchField';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { useSearch } from '@/hooks/useSearch';
import { PartnerCard } from './components/PartnerCard';

export default function PartnersScreen({ navigation }) {
  const { t } = useTranslation('partners');
  const search = useSearch();
  const invite = {
    label: t('admin:invite.open'),
    onPress: () => navigation.navigate('Invite', { role: 'partner' }),
  };
  return (
    <DetailScreen
      title={t('review.title')}
      scroll={false}
      actions={<ExportButton path="/partners/export" name={t('review.title')} />}
    >
      <View className="px-4 pb-1">
        <SearchField label={t('common:search')} {...search.props} />
      </View>
      <QueryList
        query={usePartners(search.q)}
        keyExtractor={(partner) => partner.userId}
        empty={{
          icon: Handshake,
          ...(search.q ? { message: t('common:noMatches') } : { message: t('review.empty'), action: invite }),
        }}
        renderItem={({ item }) => (
          <PartnerCard partner={item} onPress={() => navigation.navigate('Partner', { id: item.userId })} />
        )}
      />
    </DetailScreen>
  );
}
