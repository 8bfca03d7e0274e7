import ChartBar from 'lucide-react-native/icons/chart-bar';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMPTY_AUDIENCE } from '#domain/audiences.js';
import { isManager } from '#domain/roles.js';
import { composedPostSchema } from '#domain/schemas/posts.js';
import { useSharePost } from '@/api/posts';
import { AudienceField } from '@/components/audience/AudienceField';
import { useUploading } from '@/components/files/AttachmentsField';
import { FilterChips } from '@/components/FilterChips';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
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

export default function PostComposerScreen() {
  const { t } = useTranslation('timeline');
  const membership = useMembership();
  const [kind, setKind] = useState('post');
  const [defaultValues] = useState(() => blankPost(membership));
  const isPoll = kind === 'poll';
  const form = useForm({
    defaultValues,
    resolver: schemaResolver(composedPostSchema, (post) => ({
      ...post,
      poll: isPoll ? post.poll : undefined,
    })),
  });
  const share = useSharePost();
  const uploading = useUploading();
  const { dirty, submit } = useSubmit(form, share, { label: t('share'), done: () => t('shared') });

  return (
    <ComposerScreen
      title={t(isPoll ? 'newPoll' : 'newPost')}
      dirty={dirty}
      submit={{ ...submit, busy: submit.busy || uploading }}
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
      </ContentFields>
      <AudienceField control={form.control} name="audience" />
    </ComposerScreen>
  );
}
