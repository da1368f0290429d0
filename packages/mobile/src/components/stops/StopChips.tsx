// The choice of which kind of stop a list shows.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STOP_FILTERS, type StopFilter } from '../../helpers/routes/stops';
import Chips from '../controls/Chips';
import type { ChoiceProps } from '../controls/Segmented';

export default function StopChips(
  choice: Omit<ChoiceProps<StopFilter>, 'options'>
): ReactElement {
  const { t } = useTranslation();
  const options = STOP_FILTERS.map(value => ({
    value,
    label: t(`stops.filters.${value}`),
  }));
  return <Chips {...choice} options={options} />;
}
