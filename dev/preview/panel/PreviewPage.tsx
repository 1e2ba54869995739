import './panel.css';

import { useEffect, useRef, useState } from 'react';

import type { PhoneControls } from '../phone/previewServices';
import { DeviceSection } from './DeviceSection';
import { LocationSection } from './LocationSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { OutputSection } from './OutputSection';
import { PlanSection } from './PlanSection';

const FRAME_POLL_INTERVAL_MS = 250;

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneControls>();

  // The frame creates new controls each time that it loads.
  useEffect(() => {
    const interval = setInterval(
      () => setPhone(frameRef.current?.contentWindow?.devPhone),
      FRAME_POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Phone" src="/" />
      <aside>
        <h1>Dutymark preview</h1>
        {phone ? (
          <div className="sections">
            <LoginSection phone={phone} />
            <LocationSection store={phone.store} />
            <DeviceSection
              store={phone.store}
              onRestart={() => frameRef.current?.contentWindow?.location.reload()}
            />
            <PlanSection />
            <OutputSection store={phone.store} />
            <MailSection store={phone.store} />
          </div>
        ) : (
          <p>Starting the app…</p>
        )}
      </aside>
    </main>
  );
}
