import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";

import { network } from "./network";

jest.mock("expo-network");

const listener = jest.fn();
const removeNativeListener = jest.fn();
const initialState = Promise.resolve({ type: NetworkStateType.WIFI });

function emitState(type: NetworkStateType) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ type });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeNativeListener });
});

it("reports the initial state", async () => {
  network.subscribe(listener);
  await initialState;

  expect(listener.mock.calls).toEqual([[true]]);
});

it.each([
  [NetworkStateType.CELLULAR, true],
  [NetworkStateType.UNKNOWN, true],
  [NetworkStateType.NONE, false],
])("reports a change to %s as isOnline=%s", (type, expected) => {
  network.subscribe(listener);

  emitState(type);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it("ignores an initial state that arrives after a change", async () => {
  network.subscribe(listener);

  emitState(NetworkStateType.NONE);
  await initialState;

  expect(listener.mock.calls).toEqual([[false]]);
});

it("stops reporting after unsubscribing", async () => {
  const unsubscribe = network.subscribe(listener);

  unsubscribe();
  await initialState;

  expect(removeNativeListener).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});
