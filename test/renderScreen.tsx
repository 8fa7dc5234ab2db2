import {
  createNavigationContainerRef,
  type NavigationAction,
  NavigationContainer,
  type ParamListBase,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { type ComponentType, createElement, type PropsWithChildren } from "react";

import { AppProviders } from "@/app/AppProviders";
import type { PanelParamList, PanelScreenProps } from "@/app/navigation/routes";
import { renderScreenLayout } from "@/components/sheets/OverlayHost";
import { QueryProvider } from "@/contexts/QueryProvider";
import { useAuth } from "@/contexts/auth";
import { SyncEngineContext } from "@/contexts/store";
import { SyncEngine } from "@/lib/sync/SyncEngine";

import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from "./createFakeServices";
import { flushUpdates } from "./interactions";
import { MEMBER_ID, NOW } from "./records";
import { type StoredMember, storeSignedInMember } from "./storeSignedInMember";

interface RenderOptions extends StoredMember, FakeServiceOptions {
  params?: object;
  /** For a test that prepares a service before the first render. */
  services?: FakeServices;
}

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;
const SignedInOnly = ({ children }: PropsWithChildren) => useAuth().credentials && children;

/** Renders one screen at `NOW` for a signed-in member, on the real store over fake services. */
export async function renderScreen<Name extends keyof PanelParamList>(
  screenComponent: ComponentType<PanelScreenProps<Name>>,
  options: RenderOptions = {},
) {
  jest.useFakeTimers({ now: NOW });
  const services = options.services ?? createFakeServices(options);
  await storeSignedInMember(services, options);
  const onSignOut = jest.fn();
  const syncEngine = new SyncEngine({ services, memberId: MEMBER_ID, token: "token", onSignOut });
  await syncEngine.localStore.loadState();
  syncEngine.startSyncing();

  function SubjectScreen() {
    const navigation = useNavigation<PanelScreenProps<Name>["navigation"]>();
    const route = useRoute<PanelScreenProps<Name>["route"]>();
    return createElement(screenComponent, { navigation, route });
  }

  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const navigationActions: NavigationAction[] = [];
  const routes = [{ name: "Previous" }, { name: "Subject", params: options.params }];
  render(
    <AppProviders services={services}>
      <SignedInOnly>
        <SyncEngineContext value={syncEngine}>
          <QueryProvider>
            <NavigationContainer
              ref={navigationRef}
              initialState={{ index: 1, routes }}
              onUnhandledAction={(action) => navigationActions.push(action)}
            >
              <Stack.Navigator
                screenLayout={renderScreenLayout}
                screenOptions={{ headerShown: false }}
              >
                <Stack.Screen name="Previous" component={PreviousScreen} />
                <Stack.Screen name="Subject" component={SubjectScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </QueryProvider>
        </SyncEngineContext>
      </SignedInOnly>
    </AppProviders>,
  );
  // The preferences and the credentials load one after the other.
  await flushUpdates();
  await flushUpdates();

  return {
    services,
    syncEngine,
    onSignOut,
    getQueue: () => syncEngine.localStore.state.getState().queue,
    /** Returns the `name` and `params` of the last route that the screen tried to open. */
    getOpenedRoute: () => navigationActions.at(-1)?.payload,
    isClosed: () => navigationRef.getCurrentRoute()?.name === "Previous",
  };
}
