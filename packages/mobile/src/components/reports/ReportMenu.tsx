// A "More" button whose menu ends with Report.

import Flag from 'lucide-react-native/icons/flag';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MenuButton from '../layout/MenuButton';
import ReportContentSheet, { type ReportTarget } from './ReportContentSheet';

type MenuButtonProps = ComponentProps<typeof MenuButton>;

interface ReportMenuProps extends Omit<MenuButtonProps, 'items'> {
  /** `false` for a record of my own. */
  target: ReportTarget | false;
  items?: MenuButtonProps['items'];
}

export default function ReportMenu({
  target,
  items = [],
  ...menu
}: ReportMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const report = target && {
    glyph: Flag,
    label: t(`groups.report.titles.${target.kind}`),
    onPress: () => setIsReporting(true),
  };
  return (
    <>
      <MenuButton {...menu} items={[...items, report]} />
      {target && isReporting && (
        <ReportContentSheet
          target={target}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
