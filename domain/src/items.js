export const ITEM_KINDS = ['task', 'article', 'form', 'post', 'document'];
