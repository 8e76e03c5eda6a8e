import { useSettings } from '../context/SettingsContext';
import { getMarginStatus } from '../domain/marginStatus';
import { useFormat } from '../hooks/useFormat';
import { Badge } from './Badge';

const APPEARANCE_BY_STATUS = {
  good: { tone: 'good' },
  low: { tone: 'warning', icon: 'arrow-down' },
  loss: { tone: 'error', icon: 'warning' },
};

/**
 * A margin, coloured against the target of the shop's pricing method.
 * @param {object} props
 * @param {number | null} props.marginPct Null renders nothing.
 * @param {string} [props.label] The percentage alone by default.
 */
export function MarginBadge({ marginPct, label, style }) {
  const settings = useSettings();
  const format = useFormat();
  if (marginPct === null) return null;
  return (
    <Badge
      label={label ?? format.percent(marginPct)}
      style={style}
      {...APPEARANCE_BY_STATUS[getMarginStatus(marginPct, settings)]}
    />
  );
}
