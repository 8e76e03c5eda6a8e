import { keepPreviousData } from '@tanstack/react-query';
import { loadShopOverview } from '../../db/dashboard/loadShopOverview';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToday } from '../../hooks/useToday';

export function useShopOverview() {
  return useStoreQuery(['shopOverview', useToday()], loadShopOverview, {
    placeholderData: keepPreviousData,
  });
}
