import { getProgressData, type ProgressData } from '../database/progress';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useProgressData(startYear: number | null): Query<ProgressData> {
  return useDatabaseQuery(['progress', startYear], (reader) => getProgressData(reader, startYear));
}
