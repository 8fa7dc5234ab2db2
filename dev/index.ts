import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/app/App";
import { createDeviceServices } from "@/services/createDeviceServices";
import type { Services } from "@/services/types";

import { createPreviewServices } from "./preview/createPreviewServices";

const DEV_SERVER_PORT = 8000;

/** `npm run dev` runs the server on the computer that serves the bundle. */
function getApiUrl(bundleHost: string): string {
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_SERVER_PORT}`;
}

function createServices(): Services {
  if (Platform.OS === "web") {
    // End-to-end tests set the key, so that one exported preview works with any server.
    return createPreviewServices(localStorage.getItem("telli.apiUrl") ?? getApiUrl(location.host));
  }
  return createDeviceServices(getApiUrl(Constants.expoConfig?.hostUri ?? "localhost"));
}

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
