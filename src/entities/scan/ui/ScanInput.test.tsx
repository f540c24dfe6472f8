import {act, render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {
  createNativeInput,
  FakeNativeInput,
} from '../../../../test/support/FakeNativeInput';
import {ScanInput} from './ScanInput';

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => ({
  default: Object.assign(jest.fn(), {
    State: {currentlyFocusedInput: jest.fn()},
  }),
}));
jest.mock('react-i18next', () => ({useTranslation: () => ({t: String})}));
jest.useFakeTimers();

function renderInput(isActive = true) {
  const nativeInput = createNativeInput();
  const scannedCodes = [];
  TextInput.mockImplementation(props => (
    <FakeNativeInput {...props} nativeInput={nativeInput} />
  ));
  TextInput.State.currentlyFocusedInput.mockImplementation(() =>
    nativeInput.isFocused ? nativeInput : null,
  );
  render(
    <ScanInput isActive={isActive} onScan={code => scannedCodes.push(code)} />,
  );

  function insertText(text) {
    nativeInput.text += text;
    nativeInput.eventCount++;
    screen.UNSAFE_getByType('NativeInput').props.onChange();
  }

  function pressEnter() {
    screen
      .UNSAFE_getByType('NativeInput')
      .props.onSubmitEditing({nativeEvent: {text: nativeInput.text}});
  }

  /** Delivers a scan and its Enter in one batch of events. */
  function sendScan(chunks) {
    act(() => {
      chunks.forEach(insertText);
      pressEnter();
    });
  }
  return {nativeInput, scannedCodes, insertText, pressEnter, sendScan};
}

describe.each([
  ['keystrokes', code => [...code]],
  ['one piece', code => [code]],
])('a scanner that sends %s', (_name, splitCode) => {
  describe.each([
    [['CA-204817', 'CA-204818', 'CA-204819']],
    [['M-1', 'M-12', 'M-123']],
    [['M-12', 'M-1', 'M-2']],
    [['CA-204817', 'CA-204817-10']],
    [['A1-1', 'A1-1', 'A1-1']],
  ])('reads %j', codes => {
    test('when each clear takes effect', () => {
      const {nativeInput, scannedCodes, sendScan} = renderInput();

      for (const code of codes) {
        sendScan(splitCode(code));
        nativeInput.runCommands();
      }

      expect(scannedCodes).toEqual(codes);
      expect(nativeInput.text).toBe('');
    });

    test('when each scan arrives before the clear', () => {
      const {scannedCodes, sendScan} = renderInput();

      codes.map(splitCode).forEach(sendScan);

      expect(scannedCodes).toEqual(codes);
    });
  });

  test('after a pause, a code that starts with the previous one is read whole', () => {
    const {nativeInput, scannedCodes, sendScan} = renderInput();
    sendScan(splitCode('1001'));
    nativeInput.runCommands();
    jest.advanceTimersByTime(1000);

    sendScan(splitCode('10011002'));

    expect(scannedCodes).toEqual(['1001', '10011002']);
  });

  test('a second Enter does not repeat the scan', () => {
    const {scannedCodes, sendScan} = renderInput();
    sendScan(splitCode('A1-1'));

    sendScan([]);

    expect(scannedCodes).toEqual(['A1-1']);
  });
});

test('a clear does not erase the first keystrokes of the next scan', () => {
  const {nativeInput, scannedCodes, ...scanner} = renderInput();
  act(() => {
    scanner.insertText('A1-1');
    scanner.pressEnter();
    scanner.insertText('B');
  });
  nativeInput.runCommands();

  scanner.sendScan([...'2-1']);

  expect(scannedCodes).toEqual(['A1-1', 'B2-1']);
});

test('the input restores a lost focus', () => {
  const {nativeInput} = renderInput();

  nativeInput.blur();
  jest.advanceTimersToNextTimer();

  expect(nativeInput.isFocused).toBe(true);
});

test('the input leaves the focus with another input', () => {
  const {nativeInput} = renderInput();
  TextInput.State.currentlyFocusedInput.mockReturnValue(createNativeInput());

  nativeInput.blur();
  jest.advanceTimersToNextTimer();

  expect(nativeInput.isFocused).toBe(false);
});

test('a covered input does not take the focus', () => {
  const {nativeInput} = renderInput(false);

  jest.advanceTimersToNextTimer();

  expect(nativeInput.isFocused).toBe(false);
});
