import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { useDeleteSavedAudience, useSaveAudience, useSavedAudiences } from '@/api/audiences';
import { confirm } from '@/utils/confirm';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { IconButton } from '../IconButton';
import { OptionRow } from '../OptionRow';
import { QueryList } from '../query/QueryList';

const fingerprint = ({ allOrg, groupIds, userIds }) => [allOrg, ...[...groupIds, ...userIds].sort()].join();

function SaveForm({ audience }) {
  const { t } = useTranslation('audience');
  const [name, setName] = useState('');
  const save = useSaveAudience();
  const submit = () => save.mutate({ name, audience }, { onSuccess: () => setName('') });
  return (
    <TextField
      label={t('saved.name')}
      value={name}
      onChange={setName}
      maxLength={LIMITS.name}
      error={save.error?.fields?.name}
      onSubmitEditing={submit}
      trailing={
        <Button
          variant="text"
          label={t('common:save')}
          busy={save.isPending}
          disabled={!name.trim()}
          onPress={submit}
        />
      }
      className="px-4 pb-2"
    />
  );
}

/** Audiences kept under a name. Choosing one takes the place of the present choice. */
export function SavedAudiences({ choice }) {
  const { t } = useTranslation('audience');
  const saved = useSavedAudiences();
  const deletion = useDeleteSavedAudience();
  const current = fingerprint(choice.audience);

  async function remove({ id, name }) {
    const question = {
      title: t('saved.deleteQuestion', { name }),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) deletion.mutate(id);
  }

  return (
    <>
      {!choice.isEmpty && <SaveForm audience={choice.audience} />}
      <QueryList
        dense
        query={saved}
        empty={{ icon: Bookmark, message: t('saved.empty') }}
        renderItem={({ item }) => (
          <View className="flex-row items-center gap-1">
            <OptionRow
              label={item.name}
              selected={fingerprint(item.audience) === current}
              onPress={() => choice.replace(item.audience)}
              className="flex-1"
            />
            {item.canDelete && (
              <IconButton
                icon={Trash2}
                tone="muted"
                label={t('saved.delete', { name: item.name })}
                onPress={() => remove(item)}
              />
            )}
          </View>
        )}
      />
    </>
  );
}
