export default [
  { name: 'Chat', tab: 'Chat', load: () => import('@/screens/chat/ChatScreen') },
  {
    name: 'NewChat',
    tab: 'Chat',
    path: 'chat/new',
    hideTabs: true,
    load: () => import('@/screens/chat/NewChatScreen'),
  },
  {
    name: 'Conversation',
    tab: 'Chat',
    path: 'chat/:id',
    hideTabs: true,
    offline: true,
    load: () => import('@/screens/chat/ConversationScreen'),
  },
];
