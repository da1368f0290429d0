// A round button that opens a menu sheet. By default it is "More".

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '../controls/RoundButton';
import MenuSheet from './MenuSheet';

type MenuButtonProps = Omit<ComponentProps<typeof MenuSheet>, 'onClose'> &
  Partial<Omit<ComponentProps<typeof RoundButton>, 'onPress'>>;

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
        glyph={Ellipsis}
        {...button}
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
