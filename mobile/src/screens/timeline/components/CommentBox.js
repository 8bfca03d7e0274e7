import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPartner } from '#domain/roles.js';
import { POST_LIMITS } from '#domain/schemas/posts.js';
import { useAddComment } from '@/api/postComments';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useDraft } from '@/hooks/useDraft';
import { useMembership, useUser } from '@/hooks/useSession';
import { sendOnEnter } from '@/platform/sendOnEnter';
import { PartnersNotice } from './PartnersNotice';

export function CommentBox({ post, onSent }) {
  const { t } = useTranslation('timeline');
  const { id: userId, displayName, avatarUrl } = useUser();
  const external = isPartner(useMembership().role);
  const add = useAddComment(post.id, { userId, displayName, avatarUrl, external });
  const draft = useDraft(`comment/${post.id}`);
  const [typed, setTyped] = useState(draft.initial ?? '');
  useEffect(() => void (typed ? draft.save(typed) : draft.clear()), [draft, typed]);

  const text = typed.trim();
  const canSend = Boolean(text) && !add.isPending;
  function send() {
    setTyped('');
    add.mutate(text, {
      // A failed comment returns to the box, and leaves it again if the toast's retry gets it through.
      onError: () => setTyped((now) => (now.includes(text) ? now : `${text}\n${now}`.trim())),
      onSuccess: () => setTyped((now) => (now === text ? '' : now)),
    });
    onSent();
  }

  return (
    <>
      <OfflineBanner message={t('offline')} />
      <PartnersNotice post={post} />
      <View className="flex-row items-end gap-2">
        <TextField
          hideLabel
          multiline
          label={t('writeComment')}
          placeholder={t('writeComment')}
          maxLength={POST_LIMITS.comment}
          value={typed}
          onChange={setTyped}
          className="flex-1"
          inputClassName="max-h-32 web:[field-sizing:content]"
          {...sendOnEnter(() => canSend && send())}
        />
        <IconButton
          primary
          directional
          icon={SendHorizontal}
          label={t('common:send')}
          disabled={!canSend}
          onPress={send}
          className="mb-1"
        />
      </View>
    </>
  );
}
