import type { ReactElement } from 'react';
import { PatientEditor } from '../../components/patients/PatientEditor';
import { WithPatient } from '../../components/patients/WithPatient';
import type { TherapistScreenProps } from '../../navigation/routes';

export function PatientFormScreen({ route }: TherapistScreenProps<'PatientForm'>): ReactElement {
  const patientId = route.params?.patientId;
  return patientId ? (
    <WithPatient patientId={patientId}>
      {patient => <PatientEditor patient={patient} />}
    </WithPatient>
  ) : (
    <PatientEditor patient={null} />
  );
}
