import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export { FlatList as BottomSheetFlatList } from 'react-native';

/** Unlike the library's mock, it renders the handle and reports index changes. */
export default function BottomSheet({ ref, handleComponent: Handle, children, ...sheetProps }) {
  useImperativeHandle(ref, () => ({ snapToIndex: sheetProps.onChange }));
  return (
    <View testID="bottom-sheet" {...sheetProps}>
      <Handle />
      {children}
    </View>
  );
}
