import type { SellerDispatch, SellerState, SellerStore } from '@sfr/offline';
import { useDispatch, useSelector, useStore } from 'react-redux';

export const useAppDispatch = useDispatch.withTypes<SellerDispatch>();
export const useAppSelector = useSelector.withTypes<SellerState>();
export const useAppStore = useStore.withTypes<SellerStore>();
