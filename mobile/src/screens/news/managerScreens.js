// One chunk on the web: what separate chunks shared would end up in every reader's first load.
export { default as ArticleComposerScreen } from './ArticleComposerScreen';
export { default as ArticleLanguagesScreen } from './ArticleLanguagesScreen';
export { default as ArticlePeopleScreen } from './ArticlePeopleScreen';
export { default as ArticleReachScreen } from './ArticleReachScreen';
export { default as ArticleRevisionsScreen } from './ArticleRevisionsScreen';
export { default as ArticleTranslationScreen } from './ArticleTranslationScreen';
