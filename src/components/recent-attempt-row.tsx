import type { ReactNode } from 'react';

import { formatRelativeDate } from '../domain/dates';
import { formatAttemptResult } from '../domain/labels';
import type { Attempt, IsoDate } from '../domain/model';
import { ListRow } from './list-row';
import { ResultDot } from './result-dot';

type RecentAttemptRowProps = {
  title: string;
  attempt: Pick<Attempt, 'landed' | 'quality'> & { date: IsoDate };
  today: IsoDate;
};

export function RecentAttemptRow({ title, attempt, today }: RecentAttemptRowProps): ReactNode {
  const result = formatAttemptResult(attempt.landed);
  return (
    <ListRow
      title={title}
      subtitle={attempt.quality === null ? result : `${result} · mark ${attempt.quality}`}
      leading={<ResultDot landed={attempt.landed} />}
      detail={formatRelativeDate(attempt.date, today)}
    />
  );
}
