import { backup } from './backup';
import { common, validation } from './common';
import { craft, home } from './craft';
import { defects, photos } from './defects';
import { errors } from './errors';
import { inspections } from './inspections';
import { onboarding } from './onboarding';

export const en = {
  backup,
  common,
  craft,
  defects,
  errors,
  home,
  inspections,
  onboarding,
  photos,
  validation,
} as const;
