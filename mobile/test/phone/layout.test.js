import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform, StyleSheet, View } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TextField } from '@/components/fields/TextField';
import { ModalLayer } from '@/components/overlay/ModalLayer';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { setLanguage } from '@/i18n';
import { takePhoto } from '@/platform/files/pickers';

import { fill, openLink, renderApp, serverUrl, world } from '../support/app';

// The app is loaded by now, with the stand-in that never waits.
Object.assign(jest.requireMock('@/platform/presenting'), jest.requireActual('@/platform/presenting'));

const INSETS = { top: 47, bottom: 34, left: 0, right: 20 };
const onIos = Platform.OS === 'ios';
const styleOf = (element) => StyleSheet.flatten(element.props.style);
const hostWith = (property) =>
  screen.root.findAll((node) => typeof node.type === 'string' && property in (styleOf(node) ?? {}));

afterEach(async () => {
  jest.useRealTimers();
  await act(() => setLanguage('en'));
});

test("a screen keeps clear of the system's bars, and its footer sits on the keyboard", async () => {
  render(
    <View>
      <SafeAreaInsetsContext value={INSETS}>
        <Screen footer={<Text>Send</Text>} />
      </SafeAreaInsetsContext>
    </View>,
  );
  expect(styleOf(hostWith('paddingTop')[0])).toMatchObject({
    paddingTop: 47,
    paddingBottom: 34,
    paddingHorizontal: 20,
  });

  const outer = () => hostWith('paddingBottom')[0];
  await act(() => outer().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } }));
  const keyboard = { endCoordinates: { screenY: 544, height: 300 } };
  await act(async () => DeviceEventEmitter.emit(onIos ? 'keyboardWillShow' : 'keyboardDidShow', keyboard));
  expect(styleOf(outer()).paddingBottom + INSETS.bottom).toBe(300);
  await act(async () => DeviceEventEmitter.emit(onIos ? 'keyboardWillHide' : 'keyboardDidHide', keyboard));
  expect(styleOf(outer()).paddingBottom).toBe(0);
});

test('Arabic mirrors a layer and its inputs without a restart', async () => {
  render(
    <ModalLayer label="Layer">
      <TextField label="Name" value="" />
    </ModalLayer>,
  );
  const input = await screen.findByLabelText('Name');
  const look = () => [styleOf(hostWith('direction')[0]).direction, input.props.textAlign];
  expect(look()).toEqual(['ltr', undefined]);
  await act(() => setLanguage('ar'));
  expect(look()).toEqual(['rtl', 'right']);
});

test('on iOS alone, a picker or a second layer waits for a closing layer', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  const layer = (name) => (
    <View>
      <ModalLayer key={name} label={name}>
        <Text>{name}</Text>
      </ModalLayer>
    </View>
  );
  render(layer('Menu'));
  await screen.findByText('Menu');

  jest.useFakeTimers();
  const photos = takePhoto();
  screen.rerender(layer('Question'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect([launchCamera.mock.calls.length, screen.queryAllByText('Question').length]).toEqual(
    onIos ? [0, 0] : [1, 1],
  );
  await act(() => jest.advanceTimersByTimeAsync(250));
  expect(await photos).toEqual([]);
  expect(screen.getByText('Question')).toBeTruthy();
});

describe("Android's back button", () => {
  const handlers = [];
  beforeAll(() =>
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.unshift(handler);
      return { remove: () => handlers.includes(handler) && handlers.splice(handlers.indexOf(handler), 1) };
    }),
  );

  /** Whether the app kept the press. Otherwise the system would leave the app. */
  async function pressBack() {
    let kept;
    await act(async () => void (kept = [...handlers].some((handler) => handler())));
    return kept;
  }

  test('closes a mailed link, and asks before typed text is lost', async () => {
    await renderApp((await world.addOrganization()).admin, 'TaskComposer');
    await fill('Title', 'Count the till');
    expect(await pressBack()).toBe(true);
    await screen.findByText('Discard your changes?');
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.getByLabelText('Title').props.value).toBe('Count the till');

    await openLink(`crewline://reset-password?token=abc&server=${serverUrl}`);
    await screen.findByLabelText('New password');
    expect(await pressBack()).toBe(true);
    expect(screen.queryByLabelText('New password')).toBeNull();
  });
});
