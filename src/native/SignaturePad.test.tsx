import {runInNewContext} from 'node:vm';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {SignaturePad} from './SignaturePad';

// The signature library is the real one. Only its WebView is replaced.
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const DOT = {points: [{x: 10, y: 10}]};
const LINE = {
  points: [
    {x: 10, y: 10},
    {x: 90, y: 40},
  ],
};

function getWebView() {
  return screen.UNSAFE_getByType('WebView');
}

function postMessage(data) {
  fireEvent(getWebView(), 'message', {nativeEvent: {data}});
}

function drawStroke(stroke) {
  ['BEGIN', 'END', JSON.stringify([stroke])].forEach(postMessage);
}

function renderPad() {
  const injectJavaScript = jest.fn();
  const onDrawingChange = jest.fn();
  render(<SignaturePad onDrawingChange={onDrawingChange} />, {
    createNodeMock: () => ({injectJavaScript}),
  });
  return {
    onDrawingChange,
    getScripts: () => injectJavaScript.mock.calls.join(),
  };
}

test('a line is read as a signature', () => {
  const {getScripts} = renderPad();

  drawStroke(LINE);

  expect(getScripts()).toContain('readSignature');
});

test('one dot is not read as a signature', () => {
  const {getScripts} = renderPad();

  drawStroke(DOT);

  expect(getScripts()).not.toContain('readSignature');
});

test.each(['pointercancel', 'touchcancel'])('%s ends the stroke', eventType => {
  const {onDrawingChange} = renderPad();
  const document = new EventTarget();
  runInNewContext(getWebView().props.injectedJavaScript ?? '', {
    document,
    window: {ReactNativeWebView: {postMessage}},
  });
  postMessage('BEGIN');

  document.dispatchEvent(new Event(eventType));

  expect(onDrawingChange).toHaveBeenLastCalledWith(false);
});

test('a killed WebView is replaced by one that shows the same strokes', () => {
  const {getScripts} = renderPad();
  drawStroke(LINE);
  const killedWebView = getWebView();

  fireEvent(killedWebView, 'renderProcessGone');
  fireEvent(getWebView(), 'loadEnd');

  expect(getWebView() === killedWebView).toBe(false);
  expect(getScripts()).toContain(`fromData(${JSON.stringify([LINE])}`);
});
