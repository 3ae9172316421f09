import { emailSchema } from '@plinth/domain/account/credentials';
import { z } from 'zod';
import { findUserByEmail } from './auth/queries';
import { grantPro, revokePro } from './billing/queries';
import { createPool, type Queryable } from './database/pool';
import { readSettingsOrExit, settingsSchema } from './settings';

const MAX_DAY_COUNT = 36_500;
const USAGE = `Usage: npm run pro -w server -- grant <email> [days, 1 to ${MAX_DAY_COUNT}]
       npm run pro -w server -- revoke <email>`;

const dayCountSchema = z.coerce.number().int().min(1).max(MAX_DAY_COUNT);
const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), emailSchema, dayCountSchema.optional()]),
  z.tuple([z.literal('revoke'), emailSchema]),
]);

/** Returns the line to print. */
async function runCommand(database: Queryable, commandArguments: string[]): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments);
  if (!parsedArguments.success) throw new Error(USAGE);
  const [action, email, dayCount] = parsedArguments.data;

  const user = await findUserByEmail(database, email);
  if (!user) throw new Error(`No account has the email ${email}`);

  if (action === 'revoke') {
    await revokePro(database, user.id);
    return `Revoked Pro from ${email}`;
  }
  await grantPro(database, user.id, dayCount);
  return `Granted Pro to ${email} ${dayCount ? `for ${dayCount} days` : 'until it is revoked'}`;
}

const { DATABASE_URL } = readSettingsOrExit(
  z.object({ DATABASE_URL: settingsSchema.shape.DATABASE_URL }),
);
const pool = createPool(DATABASE_URL, console.error);
await runCommand(pool, process.argv.slice(2))
  .then(console.log)
  .catch((error: NodeJS.ErrnoException) => {
    // A refused connection is an AggregateError, whose message is empty.
    console.error(error.message || error.code);
    process.exitCode = 1;
  })
  .finally(() => pool.end());
