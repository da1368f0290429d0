// The library's filters by distance and climb. A choice applies at once.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MEASURES,
  RANGES,
  rangeText,
  type RouteFilters,
} from '../../../helpers/routes/routeFilters';
import { useFormat } from '../../../hooks/useFormat';
import SectionHeader from '../../basics/SectionHeader';
import Button from '../../controls/Button';
import Chips from '../../controls/Chips';
import Sheet from '../../layout/Sheet';

interface FilterSheetProps {
  filters: RouteFilters;
  onChange(filters: RouteFilters): void;
  onClose(): void;
}

export default function FilterSheet({
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={t('routes.filters.title')} onClose={onClose}>
      {MEASURES.map(measure => (
        <View key={measure}>
          <SectionHeader title={t(`routes.${measure}`)} />
          <Chips
            options={RANGES.map(value => ({
              value,
              label: rangeText(t, format, measure, value),
            }))}
            value={filters[measure]}
            onChange={range => onChange({ ...filters, [measure]: range })}
          />
        </View>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
