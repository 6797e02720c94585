import type { Segment } from '../notes/types';
import type { SqlExecutor } from '../storage/sql-executor';
import type { SegmentRange } from './types';

export function listSegmentRange(
  executor: SqlExecutor,
  range: SegmentRange,
): Promise<Segment[]> {
  return executor.executeSql<Segment>(
    `SELECT * FROM segments WHERE noteId = ? AND [index] BETWEEN ? AND ?
     ORDER BY [index]`,
    [range.noteId, range.segmentStartIndex, range.segmentEndIndex],
  );
}
