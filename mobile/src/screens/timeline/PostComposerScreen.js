import ChartBar from 'lucide-react-native/icons/chart-bar';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMPTY_AUDIENCE } from '#domain/audiences.js';
import { isManager } from '#domain/roles.js';
import { composedPostSchema } from '#domain/schemas/posts.js';
import { useUploading } from '@/api/files';
import { useSharePost } from '@/api/posts';
import { AudienceField } from '@/components/audience/AudienceField';
import { FilterChips } from '@/components/FilterChips';
import { IconButton } from '@/components/IconButton';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
import { useOnline } from '@/hooks/useOnline';
import { useMembership } from '@/hooks/useSession';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { ContentFields } from './components/ContentFields';
import { PollFields } from './components/PollFields';

const WEEK_MS = 7 * 24 * 60 * 60_000;

/** Someone with a single group most likely writes to it. */
const blankPost = ({ groupIds }) => ({
  text: '',
  media: [],
  audience: { ...EMPTY_AUDIENCE, groupIds: groupIds.length === 1 ? groupIds : [] },
  poll: {
    options: [{ text: '' }, { text: '' }],
    multi: false,
    closesAt: new Date(new Date().setHours(18, 0, 0, 0) + WEEK_MS).toJSON(),
  },
});

const hasContent = ({ text, media, poll }) =>
  media.length > 0 || [{ text }, ...poll.options].some((part) => part.text.trim());

/** What is written stays on the device until it is shared or discarded. */
export default function PostComposerScreen() {
  const { t } = useTranslation('timeline');
  const membership = useMembership();
  const online = useOnline();
  const draft = useDraft('post');
  const [kind, setKind] = useState(draft.initial?.kind ?? 'post');
  const [defaultValues] = useState(() => draft.initial?.values ?? blankPost(membership));
  const isPoll = kind === 'poll';
  const form = useForm({
    defaultValues,
    resolver: schemaResolver(composedPostSchema, (post) => ({
      ...post,
      poll: isPoll ? post.poll : undefined,
    })),
  });
  const share = useSharePost({ onShared: draft.clear });
  const uploading = useUploading();
  const { submit } = useSubmit(form, share, { label: t('share'), done: () => t('shared') });

  const values = useWatch({ control: form.control });
  const isWorthKeeping = !share.isSuccess && hasContent(values);
  useEffect(
    () => draft.save(isWorthKeeping ? { kind, values } : null),
    [draft, isWorthKeeping, kind, values],
  );

  async function discard() {
    if (await confirmDiscard()) form.reset(blankPost(membership));
  }

  return (
    <ComposerScreen
      title={t(isPoll ? 'newPoll' : 'newPost')}
      dirty={uploading}
      offlineMessage={t('offline')}
      actions={isWorthKeeping && <IconButton icon={Trash} label={t('discardDraft')} onPress={discard} />}
      submit={{ ...submit, busy: submit.busy || uploading, disabled: !online }}
    >
      {isManager(membership.role) && (
        <FilterChips
          label={t('kind')}
          value={kind}
          onChange={setKind}
          options={[
            { value: 'post', label: t('kinds.post'), icon: MessageSquareText },
            { value: 'poll', label: t('kinds.poll'), icon: ChartBar },
          ]}
        />
      )}
      <ContentFields control={form.control} isPoll={isPoll}>
        {isPoll && <PollFields control={form.control} />}
        <AudienceField control={form.control} name="audience" />
      </ContentFields>
    </ComposerScreen>
  );
}
