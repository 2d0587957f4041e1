export const UNIQUE_VIOLATION = '23505';

/** Returns the SQLSTATE of a PostgreSQL error or the code of a Node.js system error. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}
