import { App } from '@dutymark/mobile/src/App';
import { TextInput, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { previewServices } from './previewServices';
import { SYSTEM_BAR_INSETS, SystemBars } from './SystemBars';

// `BottomSheetTextInput` calls this React Native method on blur; react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

export function PreviewPhone() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={SYSTEM_BAR_INSETS}>
        <App services={previewServices} />
        <SystemBars />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
