import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Stat } from '../../components';
import { roundTo } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';

export function NetInPocketCard({ result, style }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  const { period, statement, projectedStatement, hasFixedCosts } = result;

  function getCaption() {
    if (!hasFixedCosts) return t('net.beforeFixedCosts');
    if (!projectedStatement) return t('net.seeCalculation');
    const amount = format.wholeMoney(projectedStatement.net);
    return t('net.projection', { amount, date: format.shortDate(period.end) });
  }

  return (
    <Card style={style} onPress={() => navigation.navigate('NetInPocket', { period })}>
      <Stat
        label={t('net.title')}
        value={format.wholeMoney(statement.net)}
        tone={roundTo(statement.net) < 0 ? 'error' : 'default'}
        caption={getCaption()}
      />
    </Card>
  );
}
