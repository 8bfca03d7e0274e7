import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPartner } from '#domain/roles.js';
import { POST_LIMITS } from '#domain/schemas/posts.js';
import { useAddComment } from '@/api/postComments';
import { OfflineBanner } from '@/components/OfflineBanner';
import { SendBox } from '@/components/SendBox';
import { useDraft } from '@/hooks/useDraft';
import { useOnline } from '@/hooks/useOnline';
import { useMembership, useUser } from '@/hooks/useSession';
import { PartnersNotice } from './PartnersNotice';

export function CommentBox({ post, onSent }) {
  const { t } = useTranslation('timeline');
  const { id: userId, displayName, avatarUrl } = useUser();
  const external = isPartner(useMembership().role);
  const add = useAddComment(post.id, { userId, displayName, avatarUrl, external });
  const online = useOnline();
  const draft = useDraft(`comment/${post.id}`);
  const [typed, setTyped] = useState(draft.initial ?? '');
  useEffect(() => draft.save(typed), [draft, typed]);

  const text = typed.trim();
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
      <SendBox
        label={t('writeComment')}
        placeholder={t('writeComment')}
        maxLength={POST_LIMITS.comment}
        value={typed}
        onChange={setTyped}
        canSend={online && Boolean(text) && !add.isPending}
        onSend={send}
      />
    </>
  );
}
