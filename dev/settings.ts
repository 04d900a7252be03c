export const TURN_SECRET = 'local-only-turn-secret';

/** A complete set of server settings for this computer. Its secrets protect nothing. */
export function localEnvironment(
  overrides: { DATABASE_URL: string } & Record<string, string>,
): Record<string, string> {
  return {
    PORT: '0',
    LOG_LEVEL: 'warn',
    PUBLIC_URL: 'http://127.0.0.1',
    JWT_SECRET: 'local-only-local-only-local-only-',
    DATA_KEYS: `local:${Buffer.alloc(32, 'local').toString('base64')}`,
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'Mitaine <bonjour@mitaine.example>',
    PUSH_RELAY_URL: 'http://127.0.0.1:1',
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET,
    SUPPORT_EMAIL: 'soutien@mitaine.example',
    SUPPORT_PHONE: '+15145550100',
    PRIVACY_OFFICER_EMAIL: 'vieprivee@mitaine.example',
    ...overrides,
  };
}
