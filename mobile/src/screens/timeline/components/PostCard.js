import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { AttachmentList } from '@/components/files/AttachmentList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Byline } from './Byline';
import { Poll } from './Poll';
import { PostMenu } from './PostMenu';
import { Reactions } from './Reactions';

const FEED_LINES = 8;

/** In the feed, `onOpen` leads to the whole text and the comments. */
export function PostCard({ post, onOpen, onDeleted }) {
  const { t } = useTranslation('timeline');
  const text = (
    <Text variant={post.poll ? 'strong' : 'body'} numberOfLines={onOpen && FEED_LINES} selectable={!onOpen}>
      {post.text}
    </Text>
  );
  return (
    <Card className="pb-1">
      <Byline of={post}>
        <PostMenu post={post} onDeleted={onDeleted} />
      </Byline>
      {post.text !== '' &&
        (onOpen ? (
          <Touchable accessibilityHint={t('openPost')} onPress={onOpen}>
            {text}
          </Touchable>
        ) : (
          text
        ))}
      {post.media.length > 0 && <AttachmentList attachments={post.media} />}
      {post.poll && <Poll post={post} />}
      <Reactions post={post} onComments={onOpen} />
    </Card>
  );
}
