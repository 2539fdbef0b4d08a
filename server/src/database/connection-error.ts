import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/** SQLSTATE class 08, shutdown or start-up (57P), too many connections, and socket errors. */
const CONNECTION_ERROR_CODE_PATTERN = /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH)$/;
/** pg reports these as plain errors without a code. */
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether the database connection failed or was lost. The statement may still have committed. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    // TypeORM releases a transaction's query runner when its connection drops between two statements.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    ('code' in error && CONNECTION_ERROR_CODE_PATTERN.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
  );
}
