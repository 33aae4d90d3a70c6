import type { Preferences } from '../domain/model';
import type { Reader } from './transaction';

export function getPreferences(reader: Reader): Promise<Preferences> {
  return reader.selectOne(
    'SELECT riderName, stance, seasonStartMonth, units, rounding, defaultSessionMark FROM preferences',
  );
}
