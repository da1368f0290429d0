// The preview's page: the app in a phone-sized frame, and the panel beside it.

import { useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { fetchDemo } from '../devTools';
import type { PreviewPhone } from '../phone';
import Conditions from './Conditions';
import Heard from './Heard';
import LiveRide from './LiveRide';
import Outputs from './Outputs';
import Riding from './Riding';
import SignIn from './SignIn';

const SIZES = {
  Usual: { width: 390, height: 844 },
  Small: { width: 320, height: 568 },
  Landscape: { width: 844, height: 390 },
};

const demo = await fetchDemo();

function Preview(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [size, setSize] = useState(SIZES.Usual);

  return (
    <>
      <iframe
        ref={frame}
        title="Softpedal"
        src="phone.html"
        {...size}
        onLoad={() => setPhone(frame.current?.contentWindow?.phone)}
      />
      {phone && (
        <aside>
          <SignIn phone={phone} demo={demo} />
          {demo.loop && <LiveRide phone={phone} loop={demo.loop} />}
          <Heard world={phone.world} />
          {demo.loop && <Riding phone={phone} loop={demo.loop} />}
          <Conditions world={phone.world} />
          <section>
            <h2>Phone</h2>
            {Object.entries(SIZES).map(([name, value]) => (
              <button key={name} onClick={() => setSize(value)}>
                {name}
              </button>
            ))}
            <button
              onClick={() => frame.current?.contentWindow?.location.reload()}
            >
              Relaunch the app
            </button>
          </section>
          <Outputs world={phone.world} />
        </aside>
      )}
    </>
  );
}

const root = document.getElementById('preview');
if (root) createRoot(root).render(<Preview />);
