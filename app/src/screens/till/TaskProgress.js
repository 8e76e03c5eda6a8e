import { useTranslation } from 'react-i18next';

import { AppText, ProgressBar, Row } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** Shows the `progress` of useProgressTask, in a footer. */
export function TaskProgress({ progress: { activity, ratio } }) {
  const { t } = useTranslation('till');
  const format = useFormat();
  const label = t(`progress.${activity}`);

  return (
    <>
      <Row isSpread>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" tone="secondary">
          {format.percent(ratio * 100)}
        </AppText>
      </Row>
      <ProgressBar ratio={ratio} label={label} />
    </>
  );
}
