import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export { FlatList as BottomSheetFlatList } from 'react-native';

/** A test sets `isMeasured` to false to keep the sheet from reaching its position. */
export const SHEET_LAYOUT = { isMeasured: true };

/** Unlike the library's mock, it renders the handle, moves at once and exposes the sheet's props. */
export default function BottomSheet({ ref, handleComponent: Handle, children, ...sheetProps }) {
  const { index, animatedIndex } = sheetProps;
  useImperativeHandle(ref, () => ({ snapToIndex: (nextIndex) => animatedIndex.set(nextIndex) }));
  useEffect(() => {
    if (SHEET_LAYOUT.isMeasured) animatedIndex.set(index);
  }, [index, animatedIndex]);
  return (
    <View testID="bottom-sheet" {...sheetProps}>
      <Handle />
      {children}
    </View>
  );
}
