import type { Language } from "@/src/domain/language";

export type LocaleSupport =
  | { status: "available" | "language-not-installed"; locale: string }
  | { status: "service-disabled" | "unsupported"; locale: null };

/** Chooses the regional variant of a language that the phone recognizes without a server. */
export type LocaleResolver = (language: Language) => Promise<LocaleSupport>;

const DEFAULT_LOCALES: Record<Language, string[]> = {
  en: ["en-US", "en-GB", "en-CA", "en-AU", "en-IN"],
  fr: ["fr-FR", "fr-CA", "fr-BE", "fr-CH"],
};

/** The variant of the phone's region comes first, since it matches the speaker's accent best. */
const listCandidateLocales = (language: Language, regionCode: string | null): string[] => [
  ...(regionCode === null ? [] : [`${language}-${regionCode}`]),
  ...DEFAULT_LOCALES[language],
];

type IosDependencies = {
  regionCode: string | null;
  supportsOnDeviceRecognition: (locale: string) => Promise<boolean>;
};

/**
 * iOS sends the audio to Apple when the requested locale lacks on-device support, and
 * expo-speech-recognition checks only the phone's default locale. The answer is never cached.
 */
export const createIosLocaleResolver =
  ({ regionCode, supportsOnDeviceRecognition }: IosDependencies): LocaleResolver =>
  async (language) => {
    for (const locale of listCandidateLocales(language, regionCode)) {
      if (await supportsOnDeviceRecognition(locale)) {
        return { status: "available", locale };
      }
    }
    // iOS installs a language's assets when Dictation is turned on for it.
    return { status: "service-disabled", locale: null };
  };

type AndroidDependencies = {
  regionCode: string | null;
  /** Both lists are empty before Android 13 and without an on-device recognition service. */
  getSupportedLocales: () => Promise<{ locales: string[]; installedLocales: string[] }>;
};

const NO_LOCALES = { locales: [], installedLocales: [] };

/** An installed locale is cached: each query connects to the service that is also transcribing. */
export const createAndroidLocaleResolver = (dependencies: AndroidDependencies): LocaleResolver => {
  const { regionCode, getSupportedLocales } = dependencies;
  const supportByLanguage = new Map<Language, LocaleSupport>();

  const querySupport: LocaleResolver = async (language) => {
    // Some vendors' services reject the query.
    const { locales, installedLocales } = await getSupportedLocales().catch(() => NO_LOCALES);
    const candidates = listCandidateLocales(language, regionCode);
    const findLocale = (offeredLocales: string[]) =>
      candidates.find((locale) => offeredLocales.includes(locale)) ??
      offeredLocales.find((locale) => locale.startsWith(`${language}-`));

    const installedLocale = findLocale(installedLocales);
    if (installedLocale) {
      return { status: "available", locale: installedLocale };
    }
    const downloadableLocale = findLocale(locales);
    return downloadableLocale
      ? { status: "language-not-installed", locale: downloadableLocale }
      : { status: "unsupported", locale: null };
  };

  return async (language) => {
    const support = supportByLanguage.get(language) ?? (await querySupport(language));
    if (support.status === "available") {
      supportByLanguage.set(language, support);
    }
    return support;
  };
};
