// Names an untitled ride after its route, for as long as it has that route.

import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { RideForm } from '../../helpers/rides/rideForm';

/** The name is empty with no route, and undefined while the route loads. */
export function useRouteTitle(
  { getValues, setValue }: UseFormReturn<RideForm>,
  routeName: string | undefined
): void {
  const lastName = useRef<string>(undefined);
  useEffect(() => {
    if (routeName === undefined || routeName === lastName.current) return;
    const title = getValues('title');
    if (title === '' || title === lastName.current) {
      setValue('title', routeName, {
        // The route that the editor opened with is no change to ask about.
        shouldDirty: lastName.current !== undefined,
        shouldValidate: routeName !== '',
      });
    }
    lastName.current = routeName;
  }, [getValues, routeName, setValue]);
}
