import { createRoot } from 'react-dom/client';

const MIN_PANEL_WINDOW_WIDTH = 760;

const root = createRoot(document.getElementById('root') as HTMLElement);

// A wide window shows the panel, which loads this same page in a phone-sized frame.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  const { PreviewPage } = await import('./panel/PreviewPage');
  root.render(<PreviewPage />);
} else {
  const { PreviewPhone } = await import('./phone/PreviewPhone');
  root.render(<PreviewPhone />);
}
