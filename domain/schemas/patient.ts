import { object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { LAYOUT_SIDES, SEVERITIES } from '../model/patient';
import { flag, tagList, typedLine, uuid } from './fields';

export const patientSchema = object({
  /** A client's own id makes the call safe to repeat. */
  id: uuid,
  pseudonym: typedLine(LIMITS.pseudonymLength).required(),
  severity: string().oneOf(SEVERITIES).required(),
  interests: tagList.default([]),
  apraxia: flag.default(false),
  layoutSide: string().oneOf(LAYOUT_SIDES).default('full'),
  mouthAnimation: flag.default(true),
});
export type PatientInput = InferType<typeof patientSchema>;
