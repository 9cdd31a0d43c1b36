import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { itemLabel } from '../../../domain/model/item';
import type { ProposedSet } from '../../../domain/proposals/programme';
import { usePageSize } from '../../hooks/usePageSize';
import { space } from '../../theme';
import { reasonText } from '../builder/reasonText';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CheckRow } from '../common/CheckRow';
import { ItemPicture } from '../common/ItemPicture';
import { Notice } from '../common/Notice';
import { flex, Row } from '../common/Row';

interface ProposedSetCardProps {
  set: ProposedSet;
  included: boolean;
  onInclude: (included: boolean) => void;
  onSwap: (itemId: string) => void;
  onRemove: (itemId: string) => void;
}

/** Folded, the pictures give the gist; unfolded, each item shows its reason and can be changed. */
export function ProposedSetCard({
  set,
  included,
  onInclude,
  onSwap,
  onRemove,
}: ProposedSetCardProps): ReactElement {
  const { t } = useTranslation();
  const { wide } = usePageSize();
  const [open, setOpen] = useState(false);
  const area = t(`areas.${set.area}`);
  const { fillUpCount } = set;
  return (
    <Card>
      <Row>
        <View style={flex.fill}>
          <CheckRow
            label={area}
            hint={t('therapist.programme.summary', {
              level: set.difficulty,
              tasks: t('common.tasks', { count: set.items.length }),
            })}
            checked={included}
            onChange={onInclude}
          />
        </View>
        <ActionButton
          label={t(open ? 'therapist.programme.hide' : 'therapist.programme.show', { area })}
          icon={open ? 'chevron-up' : 'pencil'}
          iconOnly={!wide}
          tone="soft"
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open ? (
        set.items.map(({ item, reason }) => (
          <Row key={item.id} wrap>
            <ItemPicture photoKey={item.photoKey} size={64} />
            <View style={styles.wording}>
              <AppText variant="bold">{itemLabel(item)}</AppText>
              <AppText variant="muted">{reasonText(reason)}</AppText>
            </View>
            <Row style={styles.actions}>
              <ActionButton
                label={t('therapist.programme.swap', { text: itemLabel(item) })}
                icon="swap-horizontal"
                iconOnly
                tone="soft"
                onPress={() => onSwap(item.id)}
              />
              <ActionButton
                label={t('therapist.programme.remove', { text: itemLabel(item) })}
                icon="close"
                iconOnly
                tone="outline"
                disabled={set.items.length === 1}
                onPress={() => onRemove(item.id)}
              />
            </Row>
          </Row>
        ))
      ) : (
        <>
          <Row wrap style={styles.pictures}>
            {set.items.map(({ item }) => (
              <ItemPicture key={item.id} photoKey={item.photoKey} size={wide ? 54 : 48} />
            ))}
          </Row>
          <AppText variant="muted" numberOfLines={2}>
            {set.items.map(({ item }) => itemLabel(item)).join(' · ')}
          </AppText>
        </>
      )}
      {fillUpCount > 0 && (
        <Notice text={t('therapist.programme.filledUp', { count: fillUpCount })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wording: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  actions: { marginLeft: 'auto' },
  pictures: { gap: space.xs },
});
