import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isAdmin } from '#domain/roles.js';
import { useDocuments, useFolders } from '@/api/documents';
import { SearchField } from '@/components/fields/SearchField';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { FloatingButton } from '@/components/screen/TabScreen';
import { useSearch } from '@/hooks/useSearch';
import { useMembership } from '@/hooks/useSession';
import { DocumentRow } from './components/DocumentRow';
import { FolderList } from './components/FolderList';

/** The library's top, with its folders and search, or the one `folder`. */
export default function DocumentsScreen({ route, navigation }) {
  const { t } = useTranslation('documents');
  const folder = route.params?.folder ?? '';
  const canAdd = isAdmin(useMembership().role);
  const { q, props: searchProps } = useSearch();
  const documents = useDocuments(q ? { q } : { folder });
  const folders = useFolders();
  const showsFolders = !folder && !q && folders.items.length > 0;

  const nothing = q
    ? { icon: SearchX, message: t('common:noMatches') }
    : { icon: FolderOpen, message: t(canAdd ? 'emptyForAdmin' : 'empty') };

  return (
    <DetailScreen title={folder || t('title')} subtitle={folder && t('title')} scroll={false}>
      {!folder && (
        <View className="px-4 pb-2">
          <SearchField label={t('search')} {...searchProps} />
        </View>
      )}
      <QueryList
        query={documents}
        dense
        header={showsFolders && <FolderList folders={folders} />}
        empty={!showsFolders && !folders.isLoading && nothing}
        renderItem={({ item }) => <DocumentRow document={item} showsFolder={Boolean(q)} />}
      />
      {canAdd && (
        <FloatingButton
          label={t('add')}
          onPress={() => navigation.navigate('DocumentComposer', folder ? { folder } : undefined)}
        />
      )}
    </DetailScreen>
  );
}
