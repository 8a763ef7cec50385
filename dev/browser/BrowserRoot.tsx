import { use } from "react";

import { AppWithControls } from "@/dev/controls/AppWithControls";

import { createBrowserServices } from "./browserServices";

const servicesPromise = createBrowserServices();

const BrowserRoot = () => <AppWithControls services={use(servicesPromise)} />;

export default BrowserRoot;
