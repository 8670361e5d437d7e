import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from '../state/createStore';
import type { RootState } from '../state/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
