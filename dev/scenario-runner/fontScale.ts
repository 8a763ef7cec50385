// react-native-web has no font scale, so this file simulates the system's text size setting.
import { flushSync } from "react-dom";
import { Dimensions } from "react-native";

import { getMaxFontScale } from "@/src/theme/typography";

const styleElement = document.head.appendChild(document.createElement("style"));
let currentFontScale = 1;

// Registered before any component's listener, so `useWindowDimensions` reads the changed value.
Dimensions.addEventListener("change", ({ window }) => {
  window.fontScale = currentFontScale;
});

const createScalingRule = (element: HTMLElement, index: number) => {
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  const maxScale = fontFamily.includes("FontAwesome") ? 1 : getMaxFontScale(parseFloat(fontSize));
  const scale = Math.min(currentFontScale, maxScale);
  element.dataset.textIndex = String(index);
  return `[data-text-index="${index}"] {
    font-size: calc(${fontSize} * ${scale}) !important;
    line-height: calc(${lineHeight} * ${scale}) !important;
  }`;
};

export const setFontScale = (fontScale: number) => {
  currentFontScale = fontScale;
  styleElement.textContent = "";
  flushSync(() => visualViewport?.dispatchEvent(new Event("resize")));
  if (fontScale !== 1) {
    const textElements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
    styleElement.textContent = Array.from(textElements, createScalingRule).join("");
  }
};
