import { createApiClient } from '../../src/api/createApiClient';
import { startGoServer } from '../goServer';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer';
import { connectToServer } from '../sync/connectToServer';
import { createTestAccount } from '../sync/createTestAccount';
import { waitUntil } from '../sync/waitUntil';
import { checkResponses } from './checkResponses';

const CODE_PATTERN = /\b\d{8}\b/;

const SERVER_STARTERS = {
  async 'Go server'() {
    const server = await startGoServer();
    const network = connectToServer(server.url);
    const listMails = async () => (await network.httpClient.get('/dev/mail.json')).data;
    return { network, listMails, stop: server.stop };
  },
  async 'in-memory server'() {
    const server = createInMemoryServer();
    const listMails = async () => server.mails.map((mail) => ({ text: mail.code, ...mail }));
    return { network: server.connectDevice(), listMails, stop() {} };
  },
};

/**
 * Defines the same tests for the Go server and for its stand-in. Each test starts with a new
 * account, and fails if any response breaks server/api/openapi.yaml.
 */
export function describeBothServers(defineTests) {
  describe.each(Object.keys(SERVER_STARTERS))('%s', (serverName) => {
    const violations = [];
    let server;

    const context = {
      createClient: (token) =>
        createApiClient({ httpClient: context.httpClient, getToken: () => token }),
      createAccount: () => createTestAccount(context),
      openSocket: (token) => server.network.openSocket(token),

      /** Resolves with the mail to `address`, once there are `mailCount` of them. */
      async waitForMails(address, mailCount) {
        const listMails = async () => (await server.listMails()).filter(({ to }) => to === address);
        await waitUntil(async () => (await listMails()).length >= mailCount);
        return listMails();
      },
      /** Resolves with the code in the mail number `mailNumber` to the account, counted from 1. */
      async waitForCode(mailNumber) {
        const mails = await context.waitForMails(context.credentials.email, mailNumber);
        return mails[mailNumber - 1].text.match(CODE_PATTERN)[0];
      },
    };

    beforeAll(async () => {
      server = await SERVER_STARTERS[serverName]();
      context.httpClient = checkResponses(server.network.httpClient, violations);
    });
    beforeEach(async () => Object.assign(context, await context.createAccount()));
    afterEach(() => expect(violations.splice(0)).toEqual([]));
    afterAll(() => server?.stop());

    defineTests(context);
  });
}

export function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}
