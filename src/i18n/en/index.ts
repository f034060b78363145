import { backup } from './backup';
import { common, validation } from './common';
import { craft, home } from './craft';
import { defects, photos } from './defects';
import { errors } from './errors';
import { gear } from './gear';
import { inspections } from './inspections';
import { onboarding } from './onboarding';
import { pdf, reports } from './reports';

export const en = {
  backup,
  common,
  craft,
  defects,
  errors,
  gear,
  home,
  inspections,
  onboarding,
  pdf,
  photos,
  reports,
  validation,
} as const;
