import { buildIntegerSchema } from './text/validation';

export const MAX_DEPARTMENT_NAME_LENGTH = 40;

export const expiryWarnDaysSchema = buildIntegerSchema(1, 180);
