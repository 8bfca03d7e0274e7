import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { PostCard } from './PostCard';

export const FeedCard = memo(function FeedCard({ post }) {
  const navigation = useNavigation();
  return <PostCard post={post} onOpen={() => navigation.navigate('Post', { id: post.id })} />;
});
