/** Connection exceptions, a server that is stopping or starting, too many clients, and socket errors. */
const OUTAGE_CODES =
  /^(08...|57P0[123]|53300|ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives these no code. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether a query failed because the database could not be reached, and so may work later. */
export function isOutage({ code, message }: Error & { code?: string }): boolean {
  return OUTAGE_CODES.test(code ?? '') || OUTAGE_MESSAGES.test(message);
}
