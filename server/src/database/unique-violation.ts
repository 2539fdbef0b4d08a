import pg from 'pg';
import { QueryFailedError } from 'typeorm';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof QueryFailedError &&
    error.driverError instanceof pg.DatabaseError &&
    error.driverError.code === UNIQUE_VIOLATION_SQLSTATE
  );
}
