import { isManager } from '#domain/roles.js';

const forManagers = (name, path, options) => ({
  name,
  path,
  tab: 'News',
  allow: isManager,
  hideTabs: true,
  load: async () => ({ default: (await import('@/screens/news/managerScreens'))[`${name}Screen`] }),
  ...options,
});

export default [
  { name: 'News', tab: 'News', load: () => import('@/screens/news/NewsScreen') },
  {
    name: 'Article',
    tab: 'News',
    path: 'news/:id',
    offline: true,
    hideTabs: true,
    load: () => import('@/screens/news/ArticleScreen'),
  },
  forManagers('ArticleComposer', 'news/write/:id?', { composer: true }),
  forManagers('ArticleLanguages', 'news/:id/languages'),
  forManagers('ArticleTranslation', 'news/:id/languages/:language', { composer: true }),
  forManagers('ArticleRevisions', 'news/:id/revisions'),
  forManagers('ArticleReach', 'news/:id/reach'),
  forManagers('ArticlePeople', 'news/:id/people'),
];
