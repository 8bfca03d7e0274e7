import { deliverReminder } from '#services/tasks/reminders.js';
import { advanceTasks } from '#services/tasks/schedules.js';

export default [
  // The next minute's run is its retry.
  { name: 'advance-tasks', cron: '* * * * *', run: advanceTasks, options: { retryLimit: 0 } },
  { name: 'deliver-task-reminder', run: deliverReminder },
];
