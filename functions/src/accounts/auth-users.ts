import type { Auth } from 'firebase-admin/auth';

/** A callable accepts the token of a deleted user until that token expires. */
export async function hasAuthUser(auth: Auth, uid: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid }]);
  return users.length > 0;
}

/** Unlike `auth.deleteUser`, this succeeds if the user is already gone. */
export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
