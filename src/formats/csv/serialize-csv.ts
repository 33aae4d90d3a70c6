import { unparse } from 'papaparse';

import { forEachBatch, type ReportProgress } from '../../domain/batches';
import { createLookupById, groupBy } from '../../domain/collections';
import type { Logbook } from '../../domain/logbook';
import type { Attempt } from '../../domain/model';
import { CSV_COLUMNS } from './columns';
import { FORMULA_PATTERN } from './formula-escape';
import { numberSessions } from './session-numbers';

type Cell = string | number | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** In chronological order, with the cells in the order of `CSV_COLUMNS`. */
function listRows(logbook: Logbook): Cell[][] {
  const getFeature = createLookupById(logbook.features);
  const getTrick = createLookupById(logbook.tricks);
  const attemptsBySessionId = groupBy(logbook.attempts, (attempt) => attempt.sessionId);

  function listAttemptCells({ featureId, trickId, landed, quality }: Attempt): Cell[] {
    const feature = getFeature(featureId);
    const trick = getTrick(trickId);
    return [
      feature.name,
      feature.type,
      trick.name,
      trick.difficulty,
      landed ? 'yes' : 'no',
      quality,
    ];
  }

  return numberSessions(logbook)
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
    .flatMap(({ id, date, spotName, number, mark, notes }) => {
      const sessionCells: Cell[] = [date, spotName, number, mark, notes];
      const attempts = attemptsBySessionId.get(id);
      if (!attempts) return [sessionCells];
      return attempts.map((attempt) => sessionCells.concat(listAttemptCells(attempt)));
    });
}

export async function serializeCsv(
  logbook: Logbook,
  reportProgress?: ReportProgress,
): Promise<string> {
  const chunks = [BYTE_ORDER_MARK + CSV_COLUMNS.join(',')];
  await forEachBatch(listRows(logbook), reportProgress, (data) => {
    const options = { header: false, newline: LINE_END, escapeFormulae: FORMULA_PATTERN };
    chunks.push(unparse({ fields: CSV_COLUMNS, data }, options));
  });
  return chunks.join(LINE_END) + LINE_END;
}
