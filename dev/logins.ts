/** The password of every seed and test member. These accounts exist only in the Auth emulator. */
export const DEV_PASSWORD = 'briefcast-dev';
