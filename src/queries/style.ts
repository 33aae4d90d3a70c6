import { getStyleData, type StyleData } from '../database/style';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useStyleData(): Query<StyleData> {
  return useDatabaseQuery(['style'], getStyleData);
}
