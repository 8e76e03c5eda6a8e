import { AppText, Badge } from '../../components';

export function GaugeMessage({ title, actionLabel }) {
  return (
    <>
      <AppText variant="heading" tone="onPrimary">
        {title}
      </AppText>
      {actionLabel && <Badge tone="primary" icon="sparkles" label={actionLabel} />}
    </>
  );
}
