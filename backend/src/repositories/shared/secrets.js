/** Stores `candidate` unless the secret exists, and returns the one that stands. */
export async function keepSecret(db, name, candidate) {
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: candidate })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirst();
  return value;
}
