import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLike } from '@/api/posts';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { haptics } from '@/platform/haptics';

function Reaction({ icon, text, active, ...props }) {
  const Box = props.onPress ? Touchable : View;
  const tone = active ? 'accent' : 'muted';
  return (
    <Box className="min-h-touch shrink flex-row items-center gap-2 rounded-input px-2" {...props}>
      <Icon icon={icon} tone={tone} filled={active} />
      <Text variant="secondary" weight="semibold" tone={tone} className="shrink">
        {text}
      </Text>
    </Box>
  );
}

export function Reactions({ post: { id, liked, likeCount, commentCount }, onComments }) {
  const { t } = useTranslation('timeline');
  const like = useLike();
  const toggleLike = () => {
    haptics.tick();
    like.mutate({ id, liked: !liked });
  };
  return (
    <View className="-mx-4 flex-row gap-2 border-t border-line px-2 pt-1">
      <Reaction
        role="checkbox"
        aria-checked={liked}
        icon={Heart}
        active={liked}
        text={likeCount ? t('likes', { count: likeCount }) : t('like')}
        onPress={toggleLike}
      />
      {(onComments || commentCount > 0) && (
        <Reaction
          icon={MessageCircle}
          text={commentCount ? t('comments', { count: commentCount }) : t('comment')}
          onPress={onComments}
        />
      )}
    </View>
  );
}
