import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';
import { InSheetContext } from '@/context/in-sheet';

export function Input(props: ComponentPropsWithRef<typeof TextInput>) {
  const Native = useContext(InSheetContext) ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return <Native {...props} />;
}
