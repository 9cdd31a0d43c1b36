import { type UseQueryOptions } from '@tanstack/react-query';
import type { Patient, PatientOverview } from '../../domain/model/patient';
import { api } from './account/currentUser';

export function patientQuery(patientId: string): UseQueryOptions<Patient> {
  return {
    queryKey: ['patients', patientId],
    queryFn: async () => (await api().get<Patient>(`/patients/${patientId}`)).data,
  };
}

export function patientsQuery(today: string): UseQueryOptions<PatientOverview[]> {
  return {
    queryKey: ['patients', 'overview', today],
    queryFn: async () =>
      (await api().get<{ patients: PatientOverview[] }>('/patients', { params: { today } })).data
        .patients,
  };
}
