import { Badge } from '../../components';
import { getChangePct } from '../../domain/prices';
import { roundTo } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';

/** Renders nothing without a `previousPrice`, or for a change that rounds to 0%. */
export function PriceChangeBadge({ previousPrice, price }) {
  const format = useFormat();
  const changePct = roundTo(getChangePct(previousPrice, price) ?? 0);
  if (changePct === 0) return null;
  return (
    <Badge label={format.signedPercent(changePct)} tone={changePct > 0 ? 'warning' : 'good'} />
  );
}
