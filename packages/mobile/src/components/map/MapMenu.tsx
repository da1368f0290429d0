// The floating "More" button of a map screen, with the menu that it opens.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '../controls/RoundButton';
import MenuSheet from '../layout/MenuSheet';

type MapMenuProps = Omit<ComponentProps<typeof MenuSheet>, 'onClose'>;

export default function MapMenu(menu: MapMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        look="floating"
        glyph={Ellipsis}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}
