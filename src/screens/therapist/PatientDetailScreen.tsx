import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Loaded } from '../../components/common/Loaded';
import { PageFrame } from '../../components/common/PageFrame';
import { flex, Row } from '../../components/common/Row';
import { PatientDevices } from '../../components/patients/PatientDevices';
import { PatientSets } from '../../components/patients/PatientSets';
import { WithPatient } from '../../components/patients/WithPatient';
import type { TherapistScreenProps } from '../../navigation/routes';
import { patientSetsQuery } from '../../services/sets';

export function PatientDetailScreen({
  navigation,
  route,
}: TherapistScreenProps<'PatientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const sets = useQuery(patientSetsQuery(patientId));
  return (
    <WithPatient patientId={patientId}>
      {({ pseudonym, severity, apraxia, interests }) => (
        <PageFrame
          title={pseudonym}
          onBack={navigation.goBack}
          action={
            <ActionButton
              label={t('therapist.detail.edit')}
              icon="account-edit"
              iconOnly
              tone="soft"
              onPress={() => navigation.navigate('PatientForm', { patientId })}
            />
          }
        >
          <AppText variant="muted">
            {[t(`severities.${severity}`), apraxia && t('therapist.form.apraxia'), ...interests]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <Row wrap>
            <ActionButton
              label={t('therapist.detail.newSet')}
              icon="plus"
              style={flex.grow}
              onPress={() => navigation.navigate('SetBuilder', { patientId })}
            />
            <ActionButton
              label={t('therapist.detail.propose')}
              icon="lightbulb-on-outline"
              tone="soft"
              style={flex.grow}
              onPress={() => navigation.navigate('StarterProgramme', { patientId })}
            />
            <ActionButton
              label={t('therapist.detail.report')}
              icon="chart-bar"
              tone="soft"
              style={flex.grow}
              onPress={() => navigation.navigate('PatientReport', { patientId })}
            />
          </Row>
          <Loaded query={sets}>
            {all => (
              <PatientSets
                sets={all}
                onOpen={setId => navigation.navigate('SetBuilder', { patientId, setId })}
              />
            )}
          </Loaded>
          <PatientDevices
            patientId={patientId}
            onInvited={() => navigation.navigate('Invite', { patientId })}
          />
        </PageFrame>
      )}
    </WithPatient>
  );
}
