import {
  createElement,
  Fragment,
  isValidElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Alert, AppState, Dimensions, ScrollView, View } from 'react-native';
import { isIos, onProcessEnd, perTest, standIn } from './native';

/** What the system draws over the app. */
export const dialogs = perTest(() => ({
  /** Open alerts, the top one last: `{ title, message, buttons }`. */
  alerts: [],
  /** Android's toasts show their title only. */
  toasts: [],
  /** The options of Android's open date or time dialog. On iOS, find the `DateTimePicker` view. */
  picker: null,
}));

Alert.alert = (title, message, buttons = [{ text: 'OK' }]) => {
  if (!isIos && buttons.length > 3) throw new Error('Android shows three buttons at most');
  dialogs.alerts.push({ title, message, buttons });
};

const toast = ({ title, message }) =>
  void dialogs.toasts.push(isIos && message ? `${title}\n${message}` : title);
jest.doMock('burnt', () => ({ toast, alert: toast }));

jest.doMock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => createElement('DateTimePicker', props),
  DateTimePickerAndroid: { open: (options) => void (dialogs.picker = options) },
}));

let stateListeners = [];
AppState.addEventListener = (type, listener) => {
  const entry = { type, listener };
  stateListeners.push(entry);
  return { remove: () => void (stateListeners = stateListeners.filter((each) => each !== entry)) };
};

export function setAppState(state) {
  if (AppState.currentState === state) return;
  AppState.currentState = state;
  for (const { type, listener } of stateListeners) if (type === 'change') listener(state);
}

onProcessEnd(() => {
  AppState.currentState = 'background';
  stateListeners = [];
  dialogs.alerts = [];
});

export function setScreenSize(width, height) {
  const size = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
beforeEach(() => setScreenSize(390, 844));

standIn('ExpoLocalization', {
  getLocales: () => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', textDirection: 'ltr' },
  ],
  getCalendars: () => [{ timeZone: process.env.TZ, uses24hourClock: true, firstWeekday: 2 }],
});

jest.doMock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: function Modal({ visible = true, onDismiss, children, ...props }) {
    const wasVisible = useRef(false);
    useEffect(() => {
      if (isIos && wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props, children) : null;
  },
}));

const slot = (content) => (!content || isValidElement(content) ? content : createElement(content));

/** Nothing has a size under Jest, so the real list would draw no row. */
function LegendList({ ref, data, renderItem, keyExtractor, extraData, ...props }) {
  useImperativeHandle(ref, () => ({
    scrollToIndex() {},
    scrollToOffset() {},
    scrollIndexIntoView() {},
  }));
  return (
    <ScrollView testID={props.testID} onEndReached={props.onEndReached}>
      {slot(props.ListHeaderComponent)}
      {data.length === 0 && slot(props.ListEmptyComponent)}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>
          {renderItem({ item, index, data, extraData })}
        </Fragment>
      ))}
      <View>{slot(props.ListFooterComponent)}</View>
    </ScrollView>
  );
}
jest.doMock('@legendapp/list/react-native', () => ({ LegendList }));

jest.doMock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
