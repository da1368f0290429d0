// For a form in a sheet: while it holds typed text, the sheet asks before it closes.

import { createContext, useContext, useEffect } from 'react';

export const SheetGuardContext = createContext<(hasChanges: boolean) => void>(
  () => undefined
);

export function useSheetGuard(hasChanges: boolean): void {
  const tellSheet = useContext(SheetGuardContext);
  useEffect(() => tellSheet(hasChanges), [hasChanges, tellSheet]);
}
