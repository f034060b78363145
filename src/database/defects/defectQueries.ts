import { sql, type SelectQueryBuilder } from 'kysely';
import type { DefectRow } from '../../domain/defects/defectFilter';
import type { DefectListItem } from '../../domain/defects/defectViews';
import type { DefectStatus } from '../../types/entities';
import type { Database, Schema } from '../schema';

type DefectQuery<Row> = SelectQueryBuilder<Schema, 'defects', Row>;

/** Enough cards to fill a tablet's two columns. */
const FIRST_PAGE_SIZE = 30;

const FIRST_PHOTO = sql<DefectListItem['firstPhoto']>`(
  SELECT json_object(
    'fileName', fileName, 'width', width, 'height', height, 'markup', json(markup),
    'photoCount', (SELECT count(*) FROM photos WHERE defectId = defects.id)
  )
  FROM photos WHERE defectId = defects.id ORDER BY photos.createdAt, photos.id LIMIT 1
)`;

// The card has a badge for the completion, so that line is shown only if it has a text.
const LATEST_UPDATE = sql<DefectListItem['latestUpdate']>`(
  SELECT json_object('kind', kind, 'text', text, 'authorName', authorName, 'writtenAt', writtenAt)
  FROM defectUpdates
  WHERE defectId = defects.id AND NOT isVoided AND (kind <> 'COMPLETED' OR text <> '')
  ORDER BY writtenAt DESC, defectUpdates.createdAt DESC, defectUpdates.id DESC LIMIT 1
)`;

// The two kinds that a user chooses are named like their labels, so a search finds them too.
const ATTACHED_TEXT = sql<string | null>`(
  SELECT group_concat(line, char(10)) FROM (
    SELECT text || char(10) || authorName ||
      iif(kind IN ('SPARE_ORDERED', 'TEMPORARY_REPAIR'), char(10) || kind, '') AS line
    FROM defectUpdates WHERE defectId = defects.id AND NOT isVoided
    UNION ALL SELECT caption FROM photos WHERE defectId = defects.id
  )
)`;

function selectDefectRows(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): DefectQuery<DefectRow> {
  return database
    .selectFrom('defects')
    .innerJoin('craft', 'craft.id', 'defects.craftId')
    .leftJoin('departments', 'departments.id', 'defects.departmentId')
    .select([
      'defects.id',
      'craftId',
      'title',
      'notes',
      'departmentId',
      'workOrderNo',
      'isCritical',
      'reportedAt',
      'completedAt',
      'dueAt',
      'checkItemId',
      'departments.name as departmentName',
      'craft.name as craftName',
      'side as craftSide',
      ATTACHED_TEXT.as('attachedText'),
    ])
    .where('craftId', 'in', craftIds)
    .where('status', '=', status);
}

function orderByReportedAt<Row>(query: DefectQuery<Row>): DefectQuery<Row> {
  return query.orderBy('reportedAt').orderBy('defects.createdAt').orderBy('defects.id');
}

/** Returns the defects in order of `reportedAt`. */
export function listDefectRows(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): Promise<DefectRow[]> {
  return selectDefectRows(database, craftIds, status).$call(orderByReportedAt).execute();
}

/** Active defects are listed oldest first, and completed defects most recently completed first. */
function selectDefectItems(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): DefectQuery<DefectListItem> {
  return selectDefectRows(database, craftIds, status)
    .select([FIRST_PHOTO.as('firstPhoto'), LATEST_UPDATE.as('latestUpdate')])
    .orderBy('completedAt', 'desc')
    .$call(orderByReportedAt);
}

export function listDefectItems(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): Promise<DefectListItem[]> {
  return selectDefectItems(database, craftIds, status).execute();
}

/** Returns the first `FIRST_PAGE_SIZE` items of `listDefectItems`. */
export function listFirstDefectItems(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): Promise<DefectListItem[]> {
  return selectDefectItems(database, craftIds, status).limit(FIRST_PAGE_SIZE).execute();
}

/** Returns each title that has been used, the most frequent first. */
export async function listDefectTitles(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('defects')
    .select('title')
    .groupBy('title')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .execute();
  return rows.map(row => row.title);
}
