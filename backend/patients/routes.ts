import { patientSchema } from '../../domain/schemas/patient';
import { route } from '../http/route';
import { createPatient } from './editing';

export const patientRoutes = [
  route({
    method: 'POST',
    path: '/patients',
    access: 'therapist',
    body: patientSchema,
    handle: ({ services, caller, body }) => createPatient(services, caller.therapistId, body),
  }),
];
