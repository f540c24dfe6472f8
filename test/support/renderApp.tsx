import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {createApp} from '@/app/createApp';
import {createQueryClient} from '@/shared/api/createQueryClient';
import {createFakeDevice} from '../../dev/device/createFakeDevice';
import {readSampleImage} from './builders';

export function createTestDevice(disk = new Map()) {
  return createFakeDevice({
    disk,
    photoJpeg: readSampleImage('doorstep.jpg'),
    signaturePng: readSampleImage('signature.png'),
  });
}

function appendVisibleTexts(error) {
  const texts = screen
    .queryAllByText(/\w/)
    .map(element => [element.props.children].flat().join(''));
  error.message += `\nVisible texts: ${texts.join(' | ')}`;
  return error;
}

export function createTestApp(server, device) {
  // A finite gcTime leaves timers that keep Jest from exiting.
  return createApp({
    apiUrl: server.url,
    device,
    queryClient: createQueryClient(Infinity),
  });
}

/** Starts the whole app, and returns the actions of a user. Each press counts as one tap. */
export function renderApp(server, device = createTestDevice()) {
  const {App} = createTestApp(server, device);
  const {unmount} = render(<App />);
  let tapCount = 0;

  function pressElement(element) {
    tapCount++;
    fireEvent.press(element);
  }

  /** Waits for an enabled control. While a sheet is open, only the top sheet can be pressed. */
  async function pressControl(role, name) {
    const control = await waitFor(
      () => {
        const openSheet = screen.queryAllByTestId('open-sheet').at(-1);
        // getByRole would format the whole element tree for each failed attempt.
        const controls = (
          openSheet ? within(openSheet) : screen
        ).queryAllByRole(role, {name, disabled: false});
        if (controls.length !== 1) {
          throw new Error(
            `Expected 1 enabled control, found ${controls.length}: role=${role}, name=${name}`,
          );
        }
        return controls[0];
      },
      {onTimeout: appendVisibleTexts},
    );
    pressElement(control);
  }

  return {
    device,
    phone: device.phone,
    stopApp: unmount,
    getTapCount: () => tapCount,
    resetTapCount: () => (tapCount = 0),
    pressControl,
    pressButton: name => pressControl('button', name),
    async openMenuItem(name) {
      await pressControl('button', /^(Open menu|Abrir menú)$/);
      // Jest does not run the drawer's animation, so the menu stays hidden.
      const elements = screen.getAllByLabelText(name, {
        includeHiddenElements: true,
      });
      pressElement(elements.find(element => element.props.role === 'menuitem'));
    },
    async selectOption(fieldName, optionName) {
      await pressControl('button', fieldName);
      await pressControl('radio', optionName);
    },
    async fillField(label, text) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
    },
    /** Submits `code` as a keyboard-wedge scanner does. */
    async scanCode(code) {
      fireEvent(
        await screen.findByLabelText('Scan or type a code'),
        'submitEditing',
        {nativeEvent: {text: code}},
      );
    },
  };
}

/** Returns a copy of `device` whose requests go through `interceptRequest(config, sendRequest)`. */
export function interceptRequests(device, interceptRequest) {
  return {
    ...device,
    httpAdapter: config =>
      interceptRequest(config, () => device.httpAdapter(config)),
  };
}

/** Starts the app on a phone where `actor` is already signed in. */
export async function renderAppAs(actor, device = createTestDevice()) {
  await device.tokenStorage.writeValue(JSON.stringify(actor.session));
  return renderApp(actor.server, device);
}

/** Like `renderAppAs`, and then opens a screen of the menu. */
export async function renderMenuScreen(actor, menuItemName, device) {
  const app = await renderAppAs(actor, device);
  await app.openMenuItem(menuItemName);
  return app;
}

/** Opens Settings, and presses each of `buttonNames`. */
export async function openSettings(actor, buttonNames, device) {
  const app = await renderMenuScreen(actor, 'Settings', device);
  for (const name of buttonNames) {
    await app.pressButton(name);
  }
  return app;
}
