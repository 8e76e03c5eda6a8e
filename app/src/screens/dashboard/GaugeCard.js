import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, HeroCard, HeroFooter, TextLink } from '../../components';
import { useEntitlement } from '../../hooks/useEntitlement';
import { GaugeDial } from './GaugeDial';
import { GaugeFigures } from './GaugeFigures';
import { GaugeMessage } from './GaugeMessage';
import { GaugeSummary } from './GaugeSummary';
import { UnlinkedSalesLink } from './UnlinkedSalesLink';

/** The gauge, in one of three states: locked, waiting for fixed costs, or running. */
export function GaugeCard({ result }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { isPremium, status } = useEntitlement();
  const openFixedCosts = () => navigation.navigate('FixedCosts');

  function renderDial() {
    if (!isPremium) {
      return (
        <GaugeDial
          icon="lock-closed"
          onPress={() => navigation.navigate('Paywall', { feature: 'gauge' })}
        >
          <GaugeMessage
            title={t('gauge.locked.title')}
            actionLabel={t(status === 'free' ? 'gauge.locked.startTrial' : 'gauge.locked.unlock')}
          />
        </GaugeDial>
      );
    }
    if (!result.hasFixedCosts) {
      return (
        <GaugeDial icon="wallet" onPress={openFixedCosts}>
          <GaugeMessage title={t('gauge.noFixedCosts')} />
        </GaugeDial>
      );
    }
    return (
      <GaugeDial
        coveredPct={result.gauge.coveredPct}
        accessibilityHint={t('gauge.hint')}
        onPress={() => navigation.navigate('Analysis', { period: result.period })}
      >
        <GaugeFigures result={result} />
      </GaugeDial>
    );
  }

  function renderFooter() {
    if (!result.hasFixedCosts) {
      return (
        <TextLink
          tone="onPrimary"
          icon="add-circle"
          label={t('addFixedCosts')}
          onPress={openFixedCosts}
        />
      );
    }
    if (isPremium) return <GaugeSummary result={result} />;
    return (
      <AppText variant="caption" tone="onPrimaryMuted">
        {t('gauge.locked.description')}
      </AppText>
    );
  }

  return (
    <HeroCard>
      {renderDial()}
      <HeroFooter>
        {renderFooter()}
        <UnlinkedSalesLink tone="onPrimary" sharePct={result.estimatedSharePct} />
      </HeroFooter>
    </HeroCard>
  );
}
