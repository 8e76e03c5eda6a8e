import { BottomSheet } from './BottomSheet';
import { PickerList } from './PickerList';

/** A searchable list in a sheet. It stays open after `onSelect`; PickerList has the other props. */
export function PickerSheet({ isVisible, title, onClose, footer, ...listProps }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={footer}
      isScrollable={false}
    >
      <PickerList {...listProps} />
    </BottomSheet>
  );
}
