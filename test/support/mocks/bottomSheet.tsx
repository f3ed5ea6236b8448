import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export { FlatList as BottomSheetFlatList } from 'react-native';

/** Unlike the library's mock, it renders the handle, moves at once and exposes the sheet's props. */
export default function BottomSheet({ ref, handleComponent: Handle, children, ...sheetProps }) {
  const { index, animatedIndex, onChange } = sheetProps;
  const [mountAnimation] = useState(sheetProps.animationConfigs);
  useImperativeHandle(ref, () => ({ snapToIndex: (nextIndex) => animatedIndex.set(nextIndex) }));
  useEffect(() => onChange(index), [index, onChange]);
  return (
    <View testID="bottom-sheet" {...sheetProps} mountAnimation={mountAnimation}>
      <Handle />
      {children}
    </View>
  );
}
