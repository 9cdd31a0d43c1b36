import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ProgrammeEditor } from '../../components/patients/ProgrammeEditor';
import { WithPatient } from '../../components/patients/WithPatient';
import type { TherapistScreenProps } from '../../navigation/routes';
import { itemHistoryQuery } from '../../services/itemHistory';
import { itemIndexQuery } from '../../services/items';
import { freshInviteQuery } from '../../services/patients';
import { patientSetsQuery } from '../../services/sets';

export function StarterProgrammeScreen({
  navigation,
  route,
}: TherapistScreenProps<'StarterProgramme'>): ReactElement {
  const { patientId } = route.params;
  const index = useQuery(itemIndexQuery);
  const history = useQuery({ ...itemHistoryQuery(patientId), gcTime: 0 });
  const sets = useQuery(patientSetsQuery(patientId));
  const { data: invite } = useQuery(freshInviteQuery(patientId));
  // A new patient's code has not been shown yet.
  const goOn = (): void =>
    invite
      ? navigation.replace('Invite', { patientId })
      : navigation.popTo('PatientDetail', { patientId });
  return (
    <WithPatient patientId={patientId} needs={[index, history, sets]}>
      {patient =>
        index.data &&
        history.data &&
        sets.data && (
          <ProgrammeEditor
            patient={patient}
            index={index.data}
            history={history.data}
            stored={sets.data}
            onDone={goOn}
          />
        )
      }
    </WithPatient>
  );
}
