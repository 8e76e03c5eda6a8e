import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { Radius, StatusTones } from '../../constants/theme';
import { parseDate } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';

const TILE_SIZE = 52;

export function DateTile({ date, tone }) {
  const format = useFormat();
  return (
    <View style={[styles.tile, { backgroundColor: StatusTones[tone].tint }]}>
      <AppText variant="heading" tone={tone} style={styles.day}>
        {parseDate(date).getDate()}
      </AppText>
      <AppText variant="microStrong" tone={tone}>
        {format.shortMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: Radius.control,
  },
  day: { marginBottom: -2 },
});
