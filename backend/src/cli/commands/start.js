import { loadConfig } from '#core/config.js';
import { serve } from '../serve.js';

export default async function start(env) {
  const { runtime, setupLink } = await serve(loadConfig(env));
  if (setupLink)
    console.log(`\nOpen this link to set up your organization. It works once:\n\n  ${setupLink}\n`);
  console.log(`Crewline is running at ${runtime.publicUrl}`);
}
