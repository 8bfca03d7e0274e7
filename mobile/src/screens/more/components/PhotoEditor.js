import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChangeAvatar } from '@/api/profile';
import { ActionSheet } from '@/components/ActionMenu';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { usePickFile } from '@/components/files/usePickFile';
import { useUser } from '@/hooks/useSession';

export function PhotoEditor() {
  const { t } = useTranslation('more');
  const user = useUser();
  const change = useChangeAvatar();
  const [open, setOpen] = useState(false);
  const { camera, photos } = usePickFile({ onPicked: ([photo]) => change.mutate(photo) });
  const remove = user.avatarUrl && {
    label: t('profile.removePhoto'),
    icon: Trash2,
    destructive: true,
    onPress: () => change.mutate(null),
  };
  return (
    <View className="items-center gap-1 pt-2">
      <Avatar person={user} size={112} ringed />
      <Button
        variant="text"
        icon={Camera}
        label={t('profile.changePhoto')}
        busy={change.isPending}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={t('profile.changePhoto')}
        actions={[camera, photos, remove]}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}
