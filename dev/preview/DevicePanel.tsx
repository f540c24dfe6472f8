import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {LocationPermission} from '@/shared/device/location';
import type {FakeDevice} from '../device/createFakeDevice';
import {
  PRINTER_CONDITIONS,
  type FakeFile,
  type PrinterCondition,
} from '../device/fakePhone';
import {TEST_LOGINS, TEST_PASSWORD} from '../sample/testLogins';
import {createObjectUrl} from './browserFiles';
import {moveNearNextStop, showCodeToCamera, signInAs} from './panelActions';

export interface DevicePanelProps {
  apiUrl: string;
  device: FakeDevice;
}

function Toggle({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

function OutputList({
  title,
  files,
  texts = [],
}: {
  title: string;
  files: FakeFile[];
  texts?: string[];
}): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {files.map((file, index) => (
        <button key={index} onClick={() => open(createObjectUrl(file))}>
          {file.name}
        </button>
      ))}
      {texts.map((text, index) => (
        <p key={index}>{text}</p>
      ))}
    </fieldset>
  );
}

/** Drives the fake phone from outside the app. */
export function DevicePanel({apiUrl, device}: DevicePanelProps): ReactElement {
  const state = useStore(device.phone);
  const {setState} = device.phone;

  return (
    <aside className="panel">
      <fieldset>
        <legend>Test logins</legend>
        {Object.values(TEST_LOGINS).map(({email, name, role}) => (
          <button
            key={email}
            title={email}
            onClick={() =>
              void signInAs(apiUrl, device, email)
            }>{`${name} (${role})`}</button>
        ))}
        <p>Password: {TEST_PASSWORD}</p>
      </fieldset>
      <fieldset>
        <legend>Camera</legend>
        <Toggle
          label="Camera allowed"
          isOn={state.cameraPermission === 'granted'}
          onChange={isOn =>
            setState({cameraPermission: isOn ? 'granted' : 'denied'})
          }
        />
        <form
          action={formData =>
            showCodeToCamera(device, formData.get('code') as string)
          }>
          <input
            name="code"
            aria-label="Barcode"
            placeholder="Barcode"
            size={14}
          />
          <button>Show to camera</button>
        </form>
      </fieldset>
      <fieldset>
        <legend>GPS and network</legend>
        <Toggle
          label="Online"
          isOn={state.isOnline}
          onChange={isOnline => setState({isOnline})}
        />
        <Toggle
          label="Location services"
          isOn={state.isLocationServiceOn}
          onChange={isLocationServiceOn => setState({isLocationServiceOn})}
        />
        <label>
          Location permission
          <select
            value={state.locationPermission}
            onChange={event =>
              setState({
                locationPermission: event.target.value as LocationPermission,
              })
            }>
            <option>granted</option>
            <option>approximate</option>
            <option>denied</option>
          </select>
        </label>
        <button onClick={() => void moveNearNextStop(apiUrl, device, 18)}>
          At next stop
        </button>
        <button onClick={() => void moveNearNextStop(apiUrl, device, 500)}>
          500 m from it
        </button>
        <button onClick={() => setState({position: null})}>No fix</button>
        <p>
          Position:{' '}
          {state.position
            ? `${state.position.lat.toFixed(5)}, ${state.position.lng.toFixed(5)}`
            : 'none'}
        </p>
      </fieldset>
      <fieldset>
        <legend>Alerts</legend>
        {state.shownAlerts.map(({title}, index) => (
          <button key={index} onClick={() => device.alerts.pressAlert()}>
            {title}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Network printer</legend>
        <select
          aria-label="Printer condition"
          value={state.printerCondition}
          onChange={event =>
            setState({printerCondition: event.target.value as PrinterCondition})
          }>
          {PRINTER_CONDITIONS.map(condition => (
            <option key={condition}>{condition}</option>
          ))}
        </select>
      </fieldset>
      <OutputList title="Printed" files={state.printedFiles} />
      <OutputList
        title="Shared and opened"
        files={state.sharedFiles}
        texts={[...state.sharedTexts, ...state.openedUrls]}
      />
    </aside>
  );
}
