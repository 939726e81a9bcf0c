import * as z from 'zod';
import type { InstitutionType } from './routes/catalogue.ts';

const DEGREE = ['100', '200', '300', '400', '500', '600', '700'] as const;
const DIPLOMA = ['ND1', 'ND2', 'HND1', 'HND2'] as const;
const NCE = ['NCE1', 'NCE2', 'NCE3'] as const;

export const Level = z.enum([...DEGREE, ...DIPLOMA, ...NCE, 'Final'], 'Choose your level.');
export type Level = z.infer<typeof Level>;

/** What the form offers. Colleges run certificates, diplomas and affiliated degrees alike. */
export const LEVELS_OFFERED: Record<InstitutionType, readonly Level[]> = {
  university: [...DEGREE, 'Final'],
  polytechnic: [...DIPLOMA, 'Final'],
  college: [...NCE, ...DIPLOMA, '100', '200', '300', '400', '500', 'Final'],
};
