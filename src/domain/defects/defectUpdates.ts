import type { DefectUpdate } from '../../types/entities';

/** What a timeline, a card or a report shows of an update. */
export type UpdateLine = Pick<DefectUpdate, 'kind' | 'text' | 'authorName' | 'writtenAt'>;

export type UpdateRow = UpdateLine & Pick<DefectUpdate, 'id' | 'defectId' | 'photoId'>;
