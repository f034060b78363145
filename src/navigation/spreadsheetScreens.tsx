export const SPREADSHEET_SCREENS = <></>;
