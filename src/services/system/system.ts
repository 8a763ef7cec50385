import type { Language } from "@/src/domain/language";

/** The operating system's app lifecycle, locale and built-in screens. */
export interface System {
  readonly appVersion: string;
  /** The app's store page from the build configuration; null when the build has none. */
  readonly storeUrl: string | null;
  getInterfaceLanguage(): Language;
  /** Reports moves between foreground and background. Returns the function that unsubscribes. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  requestReview(): Promise<void>;
}
