import type { NavigationProp, ParamListBase } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import { DrawerNavigator } from "@/app/navigation/DrawerNavigator";

import { createFakeServices, type FakeServiceOptions } from "./createFakeServices";
import { flushUpdates } from "./interactions";
import { NOW } from "./records";
import { type StoredMember, storeSignedInMember } from "./storeSignedInMember";

/** Renders the whole app at `NOW` for a signed-in member, and waits for the Calendar. */
export async function renderApp(options: StoredMember & FakeServiceOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  const services = createFakeServices(options);
  await storeSignedInMember(services, options);

  render(<App services={services} />);
  await screen.findByLabelText("Open menu");
  await flushUpdates();
  const navigation: NavigationProp<ParamListBase> =
    screen.UNSAFE_getByType(DrawerNavigator).props.navigation;

  async function openRoute(name: string, params?: object) {
    act(() => navigation.navigate(name, params));
    await flushUpdates();
  }

  return { services, navigation, openRoute };
}
