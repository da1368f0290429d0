// Redux's hooks, typed for this app's store.

import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from '../services/core';
import type { RootState } from '../store/reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
