import { email } from '#domain/schemas/common.js';
import { loadConfig } from '#core/config.js';
import { nameOperator } from '#services/operations/operator.js';

export default async function operator(env, typed) {
  const address = email().cast(typed);
  await nameOperator(loadConfig(env), address);
  console.log(`${address} is now the operator, and finds "New organization" under More.`);
}
