import { backup } from './backup';
import { checklists } from './checklists';
import { common, validation } from './common';
import { craft, home } from './craft';
import { defects, photos } from './defects';
import { errors } from './errors';
import { gear } from './gear';
import { inspections } from './inspections';
import { onboarding } from './onboarding';
import { reminders } from './reminders';
import { pdf, reports } from './reports';
import { departments, settings } from './settings';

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
  reminders,
  reports,
  settings,
  validation,
} as const;
