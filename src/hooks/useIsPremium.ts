import {selectIsPremium} from '../store/entitlement/entitlementSlice';
import {useAppSelector} from './storeHooks';

export function useIsPremium(): boolean {
  return useAppSelector(selectIsPremium);
}
