import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createDeviceServices } from "./src/platform/deviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

const services = createDeviceServices({ apiUrl });

registerRootComponent(() => createElement(App, { services }));
