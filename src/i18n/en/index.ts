import { common, validation } from './common';
import { craft, home } from './craft';
import { errors } from './errors';
import { inspections } from './inspections';
import { onboarding } from './onboarding';

export const en = {
  common,
  craft,
  errors,
  home,
  inspections,
  onboarding,
  validation,
} as const;
