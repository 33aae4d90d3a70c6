import { getStyleData, type StyleData } from '../database/style';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useStyleData(startYear: number | null): Query<StyleData> {
  return useDatabaseQuery(['style', startYear], (reader) => getStyleData(reader, startYear));
}
