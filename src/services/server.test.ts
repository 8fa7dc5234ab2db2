import { requireNativeModule } from "expo";
import { File, Paths } from "expo-file-system";
import createClient from "openapi-fetch";

import type { paths } from "@/lib/api/schema";

import { createServerConnection } from "./server";

interface NativeRequest {
  start: (url: string, init: { headers: string[][] }, body: Uint8Array) => void;
  cancel: () => void;
}

const server = createServerConnection("https://telli.example/");

/** Jest has Node's classes. A phone has these, whose `Request` has no `body` property. */
function installPhoneNetworkClasses() {
  const { Request, Headers } = jest.requireActual<typeof globalThis>("whatwg-fetch");
  const { default: FormData } = jest.requireActual<{ default: unknown }>(
    "react-native/Libraries/Network/FormData",
  );
  const { installFormDataPatch } = jest.requireActual<{
    installFormDataPatch: (formData: unknown) => unknown;
  }>("expo/src/winter/FormData");
  Object.assign(globalThis, { Request, Headers, FormData: installFormDataPatch(FormData) });
}

it("removes the address's trailing slash", () => {
  expect(server.baseUrl).toBe("https://telli.example");
});

describe("fetch", () => {
  const nativeModule = requireNativeModule<{ NativeRequest: { prototype: NativeRequest } }>(
    "ExpoFetchModule",
  );
  const startRequest = jest.spyOn(nativeModule.NativeRequest.prototype, "start");
  const cancelRequest = jest.spyOn(nativeModule.NativeRequest.prototype, "cancel");

  function createBusiness(name: string, signal = new AbortController().signal) {
    const apiClient = createClient<paths>({
      baseUrl: server.baseUrl,
      headers: { Authorization: "Bearer token" },
      fetch: (request) => server.fetch(request, { signal }),
    });
    return apiClient.POST("/businesses", { body: { name } });
  }

  function getSentBody() {
    return new TextDecoder().decode(startRequest.mock.lastCall?.[2]);
  }

  beforeAll(installPhoneNetworkClasses);

  it("sends a request's JSON body", async () => {
    await createBusiness("Işıl Düğün Salonu");

    expect(getSentBody()).toBe('{"name":"Işıl Düğün Salonu"}');
  });

  it("sends a request's headers", async () => {
    await createBusiness("Işıl");

    expect(startRequest.mock.lastCall?.[1].headers).toContainEqual([
      "authorization",
      "Bearer token",
    ]);
  });

  it("sends a picked file as multipart form data", async () => {
    const file = new File(Paths.cache, "bookings.csv");
    file.write("Tarih;Müşteri");
    const body = new FormData();
    body.append("file", file);
    const request = new Request(`${server.baseUrl}/imports`, { method: "POST", body });

    await server.fetch(request, { signal: new AbortController().signal });

    expect(getSentBody()).toMatch(
      /name="file"; filename="bookings.csv".*\r\n\r\nTarih;Müşteri\r\n/s,
    );
  });

  it("cancels a running request when the signal aborts", async () => {
    const controller = new AbortController();
    startRequest.mockImplementationOnce(() => controller.abort());

    await Promise.allSettled([createBusiness("Işıl", controller.signal)]);

    expect(cancelRequest).toHaveBeenCalled();
  });
});

describe("openSocket", () => {
  const webSocket = { send: jest.fn(), onmessage: jest.fn(), onclose: jest.fn() };
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

  beforeAll(() => {
    Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  });

  it.each([
    ["https://telli.example", "wss://telli.example/ws/revisions"],
    ["http://localhost:8000", "ws://localhost:8000/ws/revisions"],
  ])("maps the address %s to %s", (apiUrl, expected) => {
    createServerConnection(apiUrl).openSocket("/ws/revisions", listeners);

    expect(WebSocket).toHaveBeenLastCalledWith(expected);
  });

  it("sends text", () => {
    server.openSocket("/ws/revisions", listeners).send("token");

    expect(webSocket.send).toHaveBeenCalledWith("token");
  });

  it("reports a message's text", () => {
    server.openSocket("/ws/revisions", listeners);

    webSocket.onmessage({ data: "42" });

    expect(listeners.onMessage).toHaveBeenCalledWith("42");
  });

  it("reports a closed connection", () => {
    server.openSocket("/ws/revisions", listeners);

    webSocket.onclose();

    expect(listeners.onClose).toHaveBeenCalled();
  });
});
