import Users from 'lucide-react-native/icons/users';
import { Avatar } from '@/components/Avatar';

export function ConversationAvatar({ conversation: { direct, others }, size }) {
  return direct ? <Avatar person={others[0]?.person} size={size} /> : <Avatar icon={Users} size={size} />;
}
