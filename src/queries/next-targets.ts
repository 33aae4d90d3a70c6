import { getNextTargets, type NextTargetsData } from '../database/next-targets';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useNextTargets(): Query<NextTargetsData | null> {
  return useDatabaseQuery(['nextTargets'], getNextTargets);
}
