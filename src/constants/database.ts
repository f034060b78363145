/** The file in the data directory that holds the records. */
export const DATABASE_FILE_NAME = 'davit.sqlite';
