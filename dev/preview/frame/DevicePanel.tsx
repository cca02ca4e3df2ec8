import {useState} from 'react';
import type {PushMessage} from '../../../src/platform/platformServices';
import {previewDevice} from '../device/previewDevice';
import type {DeviceSwitches, PreviewDevice} from '../deviceTypes';

const LOCATION_LABELS: Record<DeviceSwitches['location'], string> = {
  allowed: 'Allowed',
  approximate: 'Approximate',
  denied: 'Denied',
  blocked: 'Blocked',
  disabled: 'GPS off',
  timeout: 'Times out',
  unavailable: 'Unavailable',
};

const AXES = [
  ['lat', 'Latitude'],
  ['lng', 'Longitude'],
] as const;

const TOGGLES = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isUpiAppInstalled', 'UPI app installed'],
  ['isWhatsAppInstalled', 'WhatsApp installed'],
  ['doMapTilesFail', 'Map tiles fail'],
] as const;

const SCRIPTED_PUSH: PushMessage = {title: 'Order ready', body: 'Your order is packed for pickup.'};

interface DevicePanelProps {
  /** The device of the framed app; undefined while the app loads. */
  getDevice: () => PreviewDevice | undefined;
}

export function DevicePanel({getDevice}: DevicePanelProps): React.JSX.Element {
  const [switches, setSwitches] = useState(previewDevice.getSwitches);
  const [deepLink, setDeepLink] = useState('');

  function updateSwitches(changedSwitches: Partial<DeviceSwitches>): void {
    previewDevice.setSwitches(changedSwitches);
    getDevice()?.setSwitches(changedSwitches);
    setSwitches(previewDevice.getSwitches());
  }

  return (
    <aside>
      <section>
        <h2>Device</h2>
        {TOGGLES.map(([name, label]) => (
          <label key={name} className="row">
            {label}
            <input
              type="checkbox"
              role="switch"
              checked={switches[name]}
              onChange={event => updateSwitches({[name]: event.target.checked})}
            />
          </label>
        ))}
      </section>
      <section>
        <h2>Location</h2>
        <label className="row">
          Access
          <select
            value={switches.location}
            onChange={event =>
              updateSwitches({location: event.target.value as DeviceSwitches['location']})
            }>
            {Object.entries(LOCATION_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        {AXES.map(([axis, label]) => (
          <label key={axis} className="row">
            {label}
            <input
              type="number"
              step="0.001"
              defaultValue={switches.coordinates[axis]}
              onChange={event =>
                updateSwitches({
                  coordinates: {...switches.coordinates, [axis]: Number(event.target.value)},
                })
              }
            />
          </label>
        ))}
      </section>
      <section>
        <h2>Send to the app</h2>
        <div className="row">
          <input
            type="url"
            aria-label="Deep link"
            placeholder="gallihaat://g/CODE"
            value={deepLink}
            onChange={event => setDeepLink(event.target.value)}
          />
          <button className="action" onClick={() => getDevice()?.openDeepLink(deepLink)}>
            Open
          </button>
        </div>
        <button className="action" onClick={() => getDevice()?.sendPush(SCRIPTED_PUSH)}>
          Send a push message
        </button>
      </section>
    </aside>
  );
}
