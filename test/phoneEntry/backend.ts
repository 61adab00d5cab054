import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { getMiddayTimeZone, startServerProcess } from '../support/serverProcess';
import { startSmtpInbox } from '../support/smtpInbox';
import { createUser } from '../support/testUsers';

declare global {
  var backend: Awaited<ReturnType<typeof startBackend>>;
}

/** The production server on PostgreSQL and SMTP, in a process of its own. */
export async function startBackend() {
  const database = await createTemporaryDatabase();
  const smtp = await startSmtpInbox();
  const stopDependencies = () => Promise.all([smtp.stop(), database.drop()]);
  const server = await startServerProcess({ databaseUrl: database.url, smtp }).catch(
    async (error: unknown) => {
      await stopDependencies();
      throw error;
    },
  );
  const timeZone = getMiddayTimeZone();

  return {
    server,
    timeZone,
    createUser: (displayName: string) => createUser(server, displayName, { timeZone }),
    async stop() {
      await server.stop('SIGKILL');
      await stopDependencies();
    },
  };
}
