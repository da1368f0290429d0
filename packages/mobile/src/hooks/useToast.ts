// Shows a short message over the screen.

import { useCallback } from 'react';
import { toastShown } from '../store/toast';
import { useAppDispatch } from './useStore';

export function useToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(message => dispatch(toastShown(message)), [dispatch]);
}
