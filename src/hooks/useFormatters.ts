import type { Formatters } from "@/src/i18n/formatters";

import { useDependencies } from "./useDependencies";

/** Returns the number, duration and date formatters of the interface language. */
export const useFormatters = (): Formatters => useDependencies().formatters;
