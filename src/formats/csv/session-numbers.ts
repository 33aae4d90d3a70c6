import { createLookupById } from '../../domain/collections';
import type { ParentRecords } from '../../domain/logbook';
import type { IsoDate, Session } from '../../domain/model';
import { createNameKey } from '../../domain/text';

/** `number` counts a day's sessions under one spot name, from 1, in order of creation. */
type NumberedSession = Session & { spotName: string; dayKey: string; number: number };

export function createDayKey(date: IsoDate, spotNameKey: string): string {
  return `${date} ${spotNameKey}`;
}

export function createSessionKey(dayKey: string, number: number): string {
  return `${number} ${dayKey}`;
}

export function numberSessions({ spots, sessions }: ParentRecords): NumberedSession[] {
  const getSpot = createLookupById(spots);
  const countsByDayKey = new Map<string, number>();
  return sessions.map((session) => {
    const spotName = getSpot(session.spotId).name;
    const dayKey = createDayKey(session.date, createNameKey(spotName));
    const number = (countsByDayKey.get(dayKey) ?? 0) + 1;
    countsByDayKey.set(dayKey, number);
    return { ...session, spotName, dayKey, number };
  });
}

export function listSessionKeys(records: ParentRecords): string[] {
  return numberSessions(records).map(({ dayKey, number }) => createSessionKey(dayKey, number));
}
