// Wall-clock times such as 2027-03-28T09:00, and the instants that they stand for.

const DAY_MS = 24 * 3600_000;

/** A time that a clock change skips moves on by the gap, and one that comes twice is the first. */
export async function instantIn(zone, wallClock) {
  const { DateTime } = await import('luxon');
  return new Date(Math.min(...DateTime.fromISO(wallClock, { zone }).getPossibleOffsets()));
}

export async function wallClockIn(zone, instant) {
  const { DateTime } = await import('luxon');
  return DateTime.fromJSDate(instant, { zone }).toFormat("yyyy-MM-dd'T'HH:mm");
}

// The recurrence library works in wall-clock time, written as if it were UTC.
const floating = (wallClock) => new Date(`${wallClock}Z`);
const dayOf = (date) => date.toISOString().slice(0, 10);

/** The instants of a series' runs on the days from `from` to `to`, and on a day to either side. */
async function runsBetween({ frequency, weekdays, monthDay, time, until }, zone, from, to) {
  const { RRule } = (await import('rrule')).default;
  const rules = {
    daily: () => ({ freq: RRule.DAILY }),
    weekly: () => ({ freq: RRule.WEEKLY, byweekday: weekdays.map((day) => day - 1) }),
    // The 31st means the last day in a shorter month: the earlier of the two.
    monthly: () => ({ freq: RRule.MONTHLY, bymonthday: [monthDay, -1], bysetpos: 1 }),
  };
  const days = new RRule({
    ...rules[frequency](),
    dtstart: floating(`${dayOf(new Date(from - DAY_MS))}T00:00`),
    until: new Date(Math.min(+to + DAY_MS, until ? floating(`${until}T00:00`) : Infinity)),
  }).all();
  return Promise.all(days.map((day) => instantIn(zone, `${dayOf(day)}T${time}`)));
}

// No two runs lie further apart than this.
const LONGEST_GAP_MS = 32 * DAY_MS;

/** A series' first run after `after` and not before its `sendAt`, or null once it is over. */
export async function nextRun({ repeat, sendAt }, zone, after) {
  const from = Math.max(after, sendAt ? new Date(sendAt) - 1 : 0);
  return (await runsBetween(repeat, zone, from, from + LONGEST_GAP_MS)).find((run) => run > from) ?? null;
}

/** The latest run that is due. After downtime, the earlier ones would only arrive overdue. */
export async function latestRun({ repeat, nextRunAt }, zone, now) {
  const runs = await runsBetween(repeat, zone, Math.max(nextRunAt, now - LONGEST_GAP_MS), now);
  return runs.findLast((run) => run >= nextRunAt && run <= now) ?? nextRunAt;
}

/** The wall-clock deadline of the run at `runAt`, or null if the series has none. */
export async function runDeadline({ dueAfterDays, dueTime }, zone, runAt) {
  if (!dueTime) return null;
  const sent = floating(await wallClockIn(zone, runAt));
  return `${dayOf(new Date(+sent + dueAfterDays * DAY_MS))}T${dueTime}`;
}
