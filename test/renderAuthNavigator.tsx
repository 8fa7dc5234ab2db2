import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";

import { AppProviders } from "@/app/AppProviders";
import { AuthNavigator } from "@/app/auth/AuthNavigator";
import { QueryProvider } from "@/contexts/QueryProvider";
import { type Credentials, CREDENTIALS_KEY } from "@/lib/auth/authStore";

import { createFakeServices, type FakeServiceOptions } from "./createFakeServices";
import { flushUpdates } from "./interactions";
import { NOW } from "./records";

interface RenderOptions extends FakeServiceOptions {
  credentials?: Credentials;
}

/** Renders the screens before the panel, signed out unless `credentials` is given. */
export async function renderAuthNavigator({ credentials, ...options }: RenderOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  const services = createFakeServices(options);
  const { values } = services.secureStorage;
  if (credentials) values.set(CREDENTIALS_KEY, JSON.stringify(credentials));
  render(
    <AppProviders services={services}>
      <QueryProvider>
        <NavigationContainer>
          <AuthNavigator />
        </NavigationContainer>
      </QueryProvider>
    </AppProviders>,
  );
  // The preferences and the credentials load one after the other.
  await flushUpdates();
  await flushUpdates();

  return {
    services,
    getStoredCredentials: (): unknown => JSON.parse(values.get(CREDENTIALS_KEY) ?? "null"),
  };
}
