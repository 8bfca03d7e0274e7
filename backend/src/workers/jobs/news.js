import { remindReaders } from '#services/news/followUp.js';
import { publishDueArticles } from '#services/news/schedules.js';
import { recountArticles } from '#services/news/tallies.js';

export default [
  // Also queued for each article's own time. The schedule picks up those that had to wait.
  { name: 'publish-due-articles', cron: '* * * * *', run: publishDueArticles },
  { name: 'recount-articles', run: recountArticles },
  { name: 'remind-readers', run: remindReaders },
];
