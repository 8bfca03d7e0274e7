import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useOpenItemId } from '@/context/OpenItemContext';
import { PostCard } from './PostCard';

export const FeedCard = memo(function FeedCard({ post }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Post', { id: post.id });
  return <PostCard post={post} selected={useOpenItemId() === post.id} onOpen={open} />;
});
