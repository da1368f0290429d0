// A row with a badge: at its end, or under its words where it would squeeze them.

import type { ComponentProps, ReactElement } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import Badge from '../basics/Badge';
import Row, { type RowProps } from './Row';

interface BadgedRowProps extends Omit<RowProps, 'trailing' | 'below'> {
  badge: ComponentProps<typeof Badge> | null;
}

export default function BadgedRow({
  badge,
  ...row
}: BadgedRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const pill = badge && <Badge {...badge} />;
  return isNarrow ? (
    <Row {...row} below={pill} />
  ) : (
    <Row {...row} trailing={pill} />
  );
}
