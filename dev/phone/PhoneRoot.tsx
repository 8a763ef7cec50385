import { AppWithControls } from "@/dev/controls/AppWithControls";
import { createHostedFakes } from "@/dev/controls/hostedFakes";
import { createNativeServices } from "@/src/services/createNativeServices";

const services = { ...createNativeServices(), ...createHostedFakes() };

const PhoneRoot = () => <AppWithControls services={services} />;

export default PhoneRoot;
