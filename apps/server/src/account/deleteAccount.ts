import type { Database } from '../database/connection.ts';

/** Erases the user, if there is one. Every table with a `user_id` cascades; codes are keyed by address. */
export async function deleteAccount(
  database: Database,
  user: { id: string } | { email: string },
): Promise<void> {
  await database
    .with('deletedUser', (query) =>
      query
        .deleteFrom('users')
        .where((builder) => builder.and(user))
        .returning('email'),
    )
    .deleteFrom('signInCodes')
    .where('email', 'in', (query) => query.selectFrom('deletedUser').select('deletedUser.email'))
    .execute();
}
