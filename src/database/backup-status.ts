import { getLocalDate } from '../domain/dates';
import type { IsoDate, IsoTimestamp } from '../domain/model';
import { SELECT_LAST_ATTEMPT_AT } from './attempts';
import type { Reader, Transaction } from './transaction';

export type BackupStatus = {
  today: IsoDate;
  lastBackupDate: IsoDate | null;
  /** The sessions that were created, or got an attempt, after the last backup. */
  newSessionCount: number;
};

export async function getBackupStatus(reader: Reader): Promise<BackupStatus> {
  const { lastBackupAt, newSessionCount } = await reader.selectOne<{
    lastBackupAt: IsoTimestamp | null;
    newSessionCount: number;
  }>(
    `SELECT lastBackupAt, (
       SELECT count(*) FROM session
       WHERE lastBackupAt IS NULL OR lastBackupAt < createdAt
         OR lastBackupAt < (${SELECT_LAST_ATTEMPT_AT})
     ) AS newSessionCount
     FROM preferences`,
  );
  return {
    today: reader.today,
    lastBackupDate: lastBackupAt === null ? null : getLocalDate(new Date(lastBackupAt)),
    newSessionCount,
  };
}

export async function recordBackup(
  transaction: Transaction,
  createdAt: IsoTimestamp,
): Promise<void> {
  await transaction.execute('UPDATE preferences SET lastBackupAt = ?', [createdAt]);
}
