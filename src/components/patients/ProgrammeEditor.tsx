import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomUuid } from 'uuid';
import type { ItemIndex } from '../../../domain/library/itemIndex';
import { LIMITS } from '../../../domain/limits';
import type { Patient } from '../../../domain/model/patient';
import { proposeProgramme, type ProposedSet } from '../../../domain/proposals/programme';
import { proposeSwap } from '../../../domain/proposals/propose';
import type { ItemHistory, ProposedItem } from '../../../domain/proposals/types';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createSet } from '../../services/sets';
import { DrawingsNote } from '../builder/DrawingsNote';
import { ActionButton } from '../common/ActionButton';
import { FailureNotice } from '../common/FailureNotice';
import { PageFrame } from '../common/PageFrame';
import { flex, Row } from '../common/Row';
import { ProposedSetCard } from './ProposedSetCard';

/** Its id is made here, so that accepting again after a failure adds nothing twice. */
type PlannedSet = ProposedSet & { id: string; included: boolean; rejectedIds: string[] };

interface ProgrammeEditorProps {
  patient: Patient;
  index: ItemIndex;
  history: ItemHistory;
  onDone: () => void;
}

export function ProgrammeEditor({
  patient,
  index,
  history,
  onDone,
}: ProgrammeEditorProps): ReactElement {
  const { t } = useTranslation();
  const [sets, setSets] = useState(() =>
    proposeProgramme(patient, index, history).map((set): PlannedSet => ({
      ...set,
      id: randomUuid(),
      included: true,
      rejectedIds: [],
    })),
  );
  const { question, allowLeaving } = useLeaveGuard(sets.some(set => set.rejectedIds.length > 0));
  const included = sets.filter(set => set.included);
  const topic = patient.interests.slice(0, 2).join(', ') || t('therapist.programme.everyday');

  const accept = useMutation({
    mutationFn: async () => {
      for (const { id, area, difficulty, distractors, items } of included) {
        const name = t('therapist.programme.setName', { area: t(`areas.${area}`), topic }).slice(
          0,
          LIMITS.setNameLength,
        );
        const itemIds = items.map(({ item }) => item.id);
        await createSet({
          id,
          patientId: patient.id,
          name,
          area,
          difficulty,
          distractors,
          itemIds,
          waitingItemIds: [],
          vetoes: {},
          status: 'assigned',
        });
      }
    },
    onSuccess: () => {
      allowLeaving();
      onDone();
    },
  });

  const change = (set: PlannedSet, changes: Partial<PlannedSet>): void =>
    setSets(sets.map(other => (other === set ? { ...set, ...changes } : other)));

  function replace(set: PlannedSet, itemId: string, replacement: ProposedItem[]): void {
    const items = set.items.flatMap(proposed =>
      proposed.item.id === itemId ? replacement : [proposed],
    );
    change(set, { items, rejectedIds: [...set.rejectedIds, itemId] });
  }

  function swap(set: PlannedSet, itemId: string): void {
    const { area, difficulty, rejectedIds, items } = set;
    const other = proposeSwap(
      {
        patient,
        area,
        difficulty,
        rejectedIds,
        history,
        itemIds: items.map(({ item }) => item.id),
      },
      itemId,
      index,
    );
    if (other) {
      replace(set, itemId, [other]);
    }
  }

  return (
    <PageFrame
      title={t('therapist.programme.title', { pseudonym: patient.pseudonym })}
      footer={
        <>
          <FailureNotice error={accept.error} />
          <Row>
            <ActionButton label={t('therapist.programme.skip')} tone="outline" onPress={onDone} />
            <ActionButton
              label={t('therapist.programme.accept', { count: included.length })}
              icon="check"
              disabled={included.length === 0}
              busy={accept.isPending}
              style={flex.fill}
              onPress={accept.mutate}
            />
          </Row>
        </>
      }
    >
      {sets.map(set => (
        <ProposedSetCard
          key={set.id}
          set={set}
          included={set.included}
          onInclude={on => change(set, { included: on })}
          onSwap={itemId => swap(set, itemId)}
          onRemove={itemId => replace(set, itemId, [])}
        />
      ))}
      <DrawingsNote />
      {question}
    </PageFrame>
  );
}
