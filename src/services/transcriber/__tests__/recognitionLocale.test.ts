import {
  createAndroidLocaleResolver,
  createIosLocaleResolver,
} from "@/src/services/transcriber/recognitionLocale";

describe("createIosLocaleResolver", () => {
  const createResolver = (regionCode, onDeviceLocales) =>
    createIosLocaleResolver({
      regionCode,
      supportsOnDeviceRecognition: async (locale) => onDeviceLocales.includes(locale),
    });

  it("prefers the variant of the phone's region", async () => {
    const resolveLocale = createResolver("CA", ["fr-FR", "fr-CA"]);

    expect(await resolveLocale("fr")).toEqual({ status: "available", locale: "fr-CA" });
  });

  it("skips a regional variant that has no on-device support", async () => {
    const resolveLocale = createResolver("CA", ["fr-FR"]);

    expect(await resolveLocale("fr")).toEqual({ status: "available", locale: "fr-FR" });
  });

  it("returns no locale when only another language has on-device support", async () => {
    const resolveLocale = createResolver("US", ["en-US"]);

    expect(await resolveLocale("fr")).toEqual({ status: "service-disabled", locale: null });
  });
});

describe("createAndroidLocaleResolver", () => {
  const setUpResolver = (locales, installedLocales) => {
    const getSupportedLocales = jest.fn(async () => ({ locales, installedLocales }));
    const resolveLocale = createAndroidLocaleResolver({ regionCode: "GB", getSupportedLocales });
    return { getSupportedLocales, resolveLocale };
  };

  it("prefers any installed variant to a download", async () => {
    const { resolveLocale } = setUpResolver(["en-GB", "en-SG"], ["en-SG"]);

    expect(await resolveLocale("en")).toEqual({ status: "available", locale: "en-SG" });
  });

  it("offers the variant of the phone's region for download", async () => {
    const { resolveLocale } = setUpResolver(["en-US", "en-GB", "fr-FR"], ["fr-FR"]);

    expect(await resolveLocale("en")).toEqual({
      status: "language-not-installed",
      locale: "en-GB",
    });
  });

  it("reports a phone without on-device recognition as unsupported", async () => {
    const { resolveLocale } = setUpResolver([], []);

    expect(await resolveLocale("en")).toEqual({ status: "unsupported", locale: null });
  });

  it("reports a service that rejects the query as unsupported", async () => {
    const { getSupportedLocales, resolveLocale } = setUpResolver([], []);
    getSupportedLocales.mockRejectedValue(new Error("error_14"));

    expect(await resolveLocale("en")).toEqual({ status: "unsupported", locale: null });
  });

  it("notices a finished download", async () => {
    const { getSupportedLocales, resolveLocale } = setUpResolver(["en-GB"], []);
    await resolveLocale("en");

    getSupportedLocales.mockResolvedValue({ locales: ["en-GB"], installedLocales: ["en-GB"] });

    expect(await resolveLocale("en")).toEqual({ status: "available", locale: "en-GB" });
  });

  it("queries the service once for an installed language", async () => {
    const { getSupportedLocales, resolveLocale } = setUpResolver(["en-GB"], ["en-GB"]);

    await resolveLocale("en");
    await resolveLocale("en");

    expect(getSupportedLocales).toHaveBeenCalledTimes(1);
  });
});
