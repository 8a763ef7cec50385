import { act, render, screen } from "@testing-library/react-native";

import { Mascot } from "@/src/components/ui/Mascot";

const getPoseId = () =>
  screen.getByTestId(/^mascot-/, { includeHiddenElements: true }).props.testID;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("does not wince when it mounts with earlier hesitations", () => {
  render(<Mascot size={100} hesitationCount={3} />);

  expect(getPoseId()).toBe("mascot-idle");
});

it("winces when the count rises", () => {
  render(<Mascot size={100} hesitationCount={0} />);

  screen.rerender(<Mascot size={100} hesitationCount={1} />);

  expect(getPoseId()).toBe("mascot-wince");
});

it("returns to its pose after the wince", () => {
  render(<Mascot size={100} hesitationCount={0} />);
  screen.rerender(<Mascot size={100} hesitationCount={1} />);

  act(() => jest.advanceTimersByTime(700));

  expect(getPoseId()).toBe("mascot-idle");
});

it("does not wince when the count resets to 0", () => {
  render(<Mascot size={100} hesitationCount={3} />);

  screen.rerender(<Mascot size={100} hesitationCount={0} />);

  expect(getPoseId()).toBe("mascot-idle");
});
