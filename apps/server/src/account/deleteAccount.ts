import type { Database } from '../database/connection.ts';

/** Erases the user. Every table with a `user_id` cascades; codes are keyed by address. */
export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database
    .with('deletedUser', (query) =>
      query.deleteFrom('users').where('id', '=', userId).returning('email'),
    )
    .deleteFrom('signInCodes')
    .where('email', 'in', (query) => query.selectFrom('deletedUser').select('deletedUser.email'))
    .execute();
}
