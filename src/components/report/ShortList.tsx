import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';

const SHOWN_AT_FIRST = 6;

interface ShortListProps {
  children: ReactElement[];
}

export function ShortList({ children }: ShortListProps): ReactElement {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  return (
    <>
      {whole ? children : children.slice(0, SHOWN_AT_FIRST)}
      {!whole && children.length > SHOWN_AT_FIRST && (
        <ActionButton
          label={t('report.showAll', { count: children.length })}
          icon="chevron-down"
          tone="plain"
          onPress={() => setWhole(true)}
        />
      )}
    </>
  );
}
