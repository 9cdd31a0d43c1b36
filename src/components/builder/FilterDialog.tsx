import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemIndex } from '../../../domain/library/itemIndex';
import { filterValues, type ItemFilters } from '../../../domain/library/search';
import { ActionButton } from '../common/ActionButton';
import { ChoiceChips } from '../common/ChoiceChips';
import { Dialog } from '../common/Dialog';
import { FILTER_NAMES, filterText, type FilterName, type FilterValue } from './filterText';

interface FilterDialogProps {
  patientId: string;
  index: ItemIndex;
  filters: ItemFilters;
  count: number;
  onChange: (filters: ItemFilters) => void;
  onClose: () => void;
}

/** Lists the filters; one at a time unfolds into its values. */
export function FilterDialog({
  patientId,
  index,
  filters,
  count,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const values = useMemo(() => filterValues(patientId, index), [patientId, index]);
  const [unfolded, setUnfolded] = useState<FilterName | null>(null);

  function renderFilter(name: FilterName): ReactElement {
    const label = t(`builder.filters.names.${name}`);
    const current = filters[name] ?? null;
    if (name !== unfolded) {
      return (
        <ActionButton
          key={name}
          label={current === null ? label : `${label}: ${filterText(name, current)}`}
          icon="chevron-down"
          tone={current === null ? 'soft' : 'main'}
          onPress={() => setUnfolded(name)}
        />
      );
    }
    return (
      <ChoiceChips<FilterValue | null>
        key={name}
        label={label}
        value={current}
        choices={[
          { value: null, label: t('builder.filters.all') },
          ...values[name].map(value => ({
            value,
            label: name === 'firstSound' ? String(value) : filterText(name, value),
          })),
        ]}
        onChange={value => {
          onChange({ ...filters, [name]: value });
          setUnfolded(null);
        }}
      />
    );
  }

  return (
    <Dialog
      title={t('builder.filters.title')}
      closeLabel={t('builder.filters.show', { count })}
      maxWidth={720}
      onClose={onClose}
    >
      {FILTER_NAMES.map(renderFilter)}
    </Dialog>
  );
}
