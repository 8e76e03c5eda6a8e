import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, SegmentedControl } from '../../components';
import { Spacing } from '../../constants/theme';
import { LinkedNames } from './LinkedNames';
import { LinkTargetSheet } from './LinkTargetSheet';
import { UnlinkedNames } from './UnlinkedNames';
import { useNameLinking } from './useNameLinking';

const VIEWS = ['unlinked', 'linked'];

export function TillLinkingScreen({ navigation }) {
  const { t } = useTranslation('till');
  const [view, setView] = useState('unlinked');
  const [openEntry, setOpenEntry] = useState(null);
  const { linkName, changeLink } = useNameLinking();

  function selectTarget(target) {
    setOpenEntry(null);
    if (view === 'linked') changeLink(openEntry, target);
    else linkName(openEntry.name, target);
  }

  return (
    <Screen title={t('linking.title')} isScrollable={false}>
      <SegmentedControl
        label={t('linking.title')}
        options={VIEWS.map((value) => ({ value, label: t(`linking.views.${value}`) }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'linked' ? (
        <LinkedNames onChoose={setOpenEntry} />
      ) : (
        <UnlinkedNames
          onLink={linkName}
          onChoose={setOpenEntry}
          onDone={() => navigation.goBack()}
        />
      )}
      {openEntry ? (
        <LinkTargetSheet
          entry={openEntry}
          onSelect={selectTarget}
          onClose={() => setOpenEntry(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: Spacing.lg, marginVertical: Spacing.sm },
});
