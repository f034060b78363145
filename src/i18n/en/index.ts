import { backup } from './backup';
import { checklists } from './checklists';
import { common, validation } from './common';
import { craft, home } from './craft';
import { defects, photos } from './defects';
import { errors } from './errors';
import { gear } from './gear';
import { inspections } from './inspections';
import { onboarding } from './onboarding';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { pdf, reports } from './reports';
import { departments, settings } from './settings';
import { spreadsheets } from './spreadsheets';

export const en = {
  backup,
  checklists,
  common,
  craft,
  defects,
  departments,
  errors,
  gear,
  home,
  inspections,
  onboarding,
  pdf,
  photos,
  recovery,
  reminders,
  reports,
  settings,
  spreadsheets,
  validation,
} as const;
