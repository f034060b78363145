export const spreadsheets = {
  import: 'Import spreadsheet',
};

export const spreadsheetErrors = {
  SPREADSHEET_INVALID: {
    title: 'Cannot read this spreadsheet',
    hint: 'Choose an .xlsx or .csv file.',
  },
};
