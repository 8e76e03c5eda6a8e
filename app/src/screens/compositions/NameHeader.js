import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { Row, TextField } from '../../components';

const PICTURE_SIZE = 75;

/** The name field, beside a picture that follows the recipe. */
export function NameHeader({ editor: { form, composition, pricing }, onNext }) {
  const { t } = useTranslation('compositions');
  return (
    <Row style={styles.header}>
      <CompositionPicture items={listPictureItems(pricing)} size={PICTURE_SIZE} />
      <TextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        limits={fieldLimits.Composition.name}
        isRequired
        autoFocus={!composition.id}
        onNext={onNext}
        style={styles.field}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
