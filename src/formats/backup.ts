import type { ReportProgress } from '../domain/batches';
import type { Backup } from '../domain/logbook';
import { MILESTONE_KEYS, type MilestoneRecord } from '../domain/milestones';
import type { Attempt, Feature, Preferences, Session, Spot, Trick } from '../domain/model';
import type { QuickLogRowKey } from '../domain/quick-log';
import { preferencesSchema, sessionSchema, spotSchema, trickSchema } from '../domain/schemas';
import type { AttemptRow, SessionFormValues } from '../domain/session-form';
import { checkBackupConsistency } from './backup-consistency';
import { BACKUP_FILE } from './file-kinds';
import { parseJsonFile, serializeJsonFile } from './json-file';
import { isRecord, parseRecord, parseRecords } from './record-checks';
import { createLayoutFeatureChecks } from './spot-file';
import {
  allowNull,
  type Check,
  createFieldCheck,
  isBoolean,
  isId,
  isTimestamp,
} from './value-checks';

function isTrickSelection(value: unknown): boolean {
  if (!isRecord(value)) return false;
  return (value.id === null || isId(value.id)) && trickSchema.isValidSync(value, { strict: true });
}

/** A draft is unfinished input: it may have long notes, and rows without a trick or a feature. */
async function parseSessionDrafts(
  values: unknown,
  isDate: Check,
  isMark: Check,
): Promise<SessionFormValues[]> {
  const drafts = await parseRecords<SessionFormValues>(values, 'session draft', {
    id: isId,
    spotId: isId,
    date: isDate,
    mark: isMark,
    notes: (value) => typeof value === 'string',
    attempts: Array.isArray,
  });
  for (const draft of drafts) {
    await parseRecords<AttemptRow>(draft.attempts, 'draft attempt', {
      id: isId,
      trick: allowNull(isTrickSelection),
      featureId: allowNull(isId),
      landed: isBoolean,
      quality: allowNull(isMark),
    });
  }
  return drafts;
}

export function serializeBackup(backup: Backup): string {
  return serializeJsonFile(BACKUP_FILE, backup);
}

/** Checks every value and reference. Rejects with `InvalidFileError`. */
export async function parseBackup(text: string, reportProgress?: ReportProgress): Promise<Backup> {
  const content = parseJsonFile(BACKUP_FILE, text);
  const isDate = createFieldCheck(sessionSchema, 'date');
  const isMark = createFieldCheck(sessionSchema, 'mark');
  const { createdAt } = parseRecord<Pick<Backup, 'createdAt'>>(content, 'it', {
    createdAt: isTimestamp,
  });
  const backup: Backup = {
    createdAt,
    preferences: parseRecord<Preferences>(content.preferences, 'the settings section', {
      riderName: createFieldCheck(preferencesSchema, 'riderName'),
      stance: createFieldCheck(preferencesSchema, 'stance'),
      seasonStartMonth: createFieldCheck(preferencesSchema, 'seasonStartMonth'),
      units: createFieldCheck(preferencesSchema, 'units'),
      rounding: createFieldCheck(preferencesSchema, 'rounding'),
      defaultSessionMark: isMark,
    }),
    spots: await parseRecords<Spot>(content.spots, 'spot', {
      id: isId,
      name: createFieldCheck(spotSchema, 'name'),
      createdAt: isTimestamp,
      isActive: isBoolean,
    }),
    features: await parseRecords<Feature>(content.features, 'feature', {
      id: isId,
      spotId: isId,
      ...createLayoutFeatureChecks(),
      addedAt: isTimestamp,
      retiredAt: allowNull(isTimestamp),
    }),
    tricks: await parseRecords<Trick>(content.tricks, 'trick', {
      id: isId,
      name: createFieldCheck(trickSchema, 'name'),
      difficulty: createFieldCheck(trickSchema, 'difficulty'),
      createdAt: isTimestamp,
    }),
    sessions: await parseRecords<Session>(content.sessions, 'session', {
      id: isId,
      spotId: isId,
      date: isDate,
      mark: isMark,
      notes: createFieldCheck(sessionSchema, 'notes'),
      createdAt: isTimestamp,
    }),
    attempts: await parseRecords<Attempt>(
      content.attempts,
      'attempt',
      {
        id: isId,
        sessionId: isId,
        trickId: isId,
        featureId: isId,
        landed: isBoolean,
        quality: allowNull(isMark),
        createdAt: isTimestamp,
      },
      reportProgress,
    ),
    milestoneRecords: await parseRecords<MilestoneRecord>(content.milestoneRecords, 'milestone', {
      seasonStartYear: Number.isSafeInteger,
      key: (value) => MILESTONE_KEYS.some((key) => key === value),
      achievedAt: isDate,
    }),
    quickLogRows: await parseRecords<QuickLogRowKey>(content.quickLogRows, 'Quick log row', {
      featureId: isId,
      trickId: isId,
    }),
    sessionDrafts: await parseSessionDrafts(content.sessionDrafts, isDate, isMark),
  };
  checkBackupConsistency(backup);
  return backup;
}
