import { type UseQueryOptions } from '@tanstack/react-query';
import type { Patient } from '../../domain/model/patient';
import { api } from './account/currentUser';

export function patientQuery(patientId: string): UseQueryOptions<Patient> {
  return {
    queryKey: ['patients', patientId],
    queryFn: async () => (await api().get<Patient>(`/patients/${patientId}`)).data,
  };
}
