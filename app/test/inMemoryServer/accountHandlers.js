import { randomInt, randomUUID } from 'node:crypto';
import { HttpError } from './HttpError';

const MAX_PASSWORD_BYTES = 72;
const SESSION_ENDED_CLOSE_CODE = 4401;

function assertPasswordLength(password) {
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) throw new HttpError(400, 'invalid_request');
}

function assertPassword(user, password) {
  if (user.password !== password) throw new HttpError(403, 'wrong_password');
}

function consumeCode(user, kind, code) {
  if (user?.codes[kind] !== code) throw new HttpError(400, 'invalid_code');
  delete user.codes[kind];
}

/** Handlers by OpenAPI operation id, for sessions, accounts and mail. */
export function createAccountHandlers({ users, sessions, mails }) {
  function openSession(user) {
    const token = randomUUID();
    sessions.set(token, { user, sockets: new Set() });
    return { token, account: user.account };
  }

  function endSession(token) {
    sessions.get(token).sockets.forEach((socket) => socket.disconnect(SESSION_ENDED_CLOSE_CODE));
    sessions.delete(token);
  }

  function endUserSessions(user) {
    for (const [token, session] of sessions) if (session.user === user) endSession(token);
  }

  function mailCode(user, kind) {
    user.codes[kind] = String(randomInt(1e8)).padStart(8, '0');
    mails.push({ kind, to: user.account.email, code: user.codes[kind] });
  }

  function replacePassword(user, password) {
    user.password = password;
    endUserSessions(user);
    return openSession(user);
  }

  return {
    endUserSessions,

    signUp({ body: { email, password, language } }) {
      assertPasswordLength(password);
      if (users.has(email)) throw new HttpError(409, 'email_taken');
      const account = { id: randomUUID(), email, isEmailVerified: false, language };
      const shop = { records: new Map(), version: 0, schemaVersion: 1, media: new Map() };
      const user = { account, password, codes: {}, shop };
      users.set(email, user);
      mailCode(user, 'emailVerification');
      return openSession(user);
    },
    signIn({ body: { email, password } }) {
      if (users.get(email)?.password !== password) throw new HttpError(401, 'invalid_credentials');
      return openSession(users.get(email));
    },
    signOut: ({ token }) => endSession(token),

    requestPasswordReset({ body: { email } }) {
      if (users.has(email)) mailCode(users.get(email), 'passwordReset');
    },
    confirmPasswordReset({ body: { email, code, newPassword } }) {
      assertPasswordLength(newPassword);
      consumeCode(users.get(email), 'passwordReset', code);
      return replacePassword(users.get(email), newPassword);
    },
    changePassword({ user, body: { currentPassword, newPassword } }) {
      assertPasswordLength(newPassword);
      assertPassword(user, currentPassword);
      return replacePassword(user, newPassword);
    },

    getAccount: ({ user }) => user.account,
    updateAccount: ({ user, body }) => Object.assign(user.account, body),
    deleteAccount({ user, body }) {
      assertPassword(user, body.password);
      endUserSessions(user);
      users.delete(user.account.email);
    },

    requestEmailVerification({ user }) {
      if (!user.account.isEmailVerified) mailCode(user, 'emailVerification');
    },
    confirmEmailVerification({ user, body }) {
      consumeCode(user, 'emailVerification', body.code);
      return Object.assign(user.account, { isEmailVerified: true });
    },

    sendOrderMail({ user, body }) {
      if (!user.account.isEmailVerified) throw new HttpError(403, 'email_not_verified');
      if (mails.some((mail) => mail.id === body.id)) return;
      mails.push({ kind: 'order', replyTo: user.account.email, ...body });
    },
  };
}
