// A round "More" button that opens a menu sheet.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '../controls/RoundButton';
import MenuSheet from './MenuSheet';

type MenuButtonProps = Omit<ComponentProps<typeof MenuSheet>, 'onClose'> &
  Partial<Pick<ComponentProps<typeof RoundButton>, 'label' | 'look' | 'size'>>;

export default function MenuButton({
  title,
  items,
  ...button
}: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        label={t('common.more')}
        {...button}
        glyph={Ellipsis}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
