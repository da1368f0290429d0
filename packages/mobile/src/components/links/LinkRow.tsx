// A row that opens a link's sheet.

import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../basics/Icon';
import Row from '../lists/Row';
import LinkSheet from './LinkSheet';

interface LinkRowProps extends Omit<
  ComponentProps<typeof LinkSheet>,
  'onClose'
> {
  glyph: Glyph;
  detail: string;
}

export default function LinkRow({
  glyph,
  detail,
  subject,
  onSend,
}: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        chevron
        glyph={glyph}
        title={t(`links.${subject.kind}.title`)}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LinkSheet
          subject={subject}
          onSend={onSend}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
