import { App } from '@dutymark/mobile/src/App';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { patchBrowserBehavior } from './patchBrowserBehavior';
import { previewServices } from './previewServices';
import { SYSTEM_BAR_INSETS, SystemBars } from './SystemBars';

patchBrowserBehavior();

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
