// Each file in api/steps/ is one type of step, named after the file.
const files = require.context('../steps', false, /^\.\/\w+\.js$/);

export const stepType = (name) => files(`./${name}.js`);

/** Lets each step of an entry that leaves the outbox delete what it kept on the device. */
export const releaseSteps = (entry) =>
  Promise.allSettled(entry.steps.map(async (step) => stepType(step.type).release?.(step)));
