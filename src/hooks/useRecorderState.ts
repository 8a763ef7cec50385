import { useStore } from "zustand";

import type { RecorderState } from "@/src/recording/recorderState";

import { useDependencies } from "./useDependencies";

/** The recorder's state changes ten times a second: select the coarsest value that is shown. */
export const useRecorderState = <Value>(selectValue: (state: RecorderState) => Value): Value =>
  useStore(useDependencies().recorder.store, selectValue);
