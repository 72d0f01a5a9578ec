import type { ReactElement } from 'react';
import { deviceFlags, panelLink, type DeviceFlag } from '../panelLink';
import { useLinked } from '../useLinked';

const labels: Record<DeviceFlag, string> = {
  wakeLock: 'Wake lock',
  foregroundService: 'Foreground service',
  cameraOn: 'Camera on',
  settingsOpened: 'Settings opened',
};

function Flag({ flag }: { flag: DeviceFlag }): ReactElement {
  const isOn = useLinked(flag) === 'true';
  return (
    <span className={isOn ? 'chip on' : 'chip'}>
      {labels[flag]}: {isOn ? 'yes' : 'no'}
    </span>
  );
}

export function Device(): ReactElement {
  const online = useLinked('offline') !== 'true';
  return (
    <section>
      <h2>Device</h2>
      <label className="row">
        <input
          type="checkbox"
          role="switch"
          checked={online}
          onChange={event => panelLink.write('offline', String(!event.target.checked))}
        />
        Network
      </label>
      <div className="row">
        {deviceFlags.map(flag => (
          <Flag key={flag} flag={flag} />
        ))}
      </div>
    </section>
  );
}
