import { createFakeServices, type FakeServices } from "@/dev/fakes/fakeServices";

import { createNodeDatabase } from "./nodeDatabase";

/** A fresh install with fakes and real SQLite. */
export const createTestServices = (): FakeServices => createFakeServices(createNodeDatabase());
