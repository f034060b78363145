/**
 * The subdirectory of Documents that holds the database, photos and checklists. It must contain no
 * space: blob-util does not encode the URL that it excludes from iCloud, and ignores an invalid one.
 */
export const DATA_DIRECTORY_NAME = 'davit';
