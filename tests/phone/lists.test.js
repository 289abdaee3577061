import { act, render, screen } from "@testing-library/react-native";
import SteppedScrollView from "@/components/SteppedScrollView";
import { wait } from "../support/phone";

test("a list hears of a scroll once per step and where it rests, while its screen hears every event", async () => {
  const heard = { list: [], screen: [] };
  const noteIn = (offsets) => (event) => offsets.push(event.nativeEvent.contentOffset.y);
  await render(<SteppedScrollView testID="list" onScroll={noteIn(heard.list)} onEveryScroll={noteIn(heard.screen)} />);

  const offsets = [50, 100, 150, 200, 900, 700, 690, 685];
  for (const y of offsets) {
    // As on a phone, `nativeEvent` is not the event's own property.
    const event = Object.create({ nativeEvent: { contentOffset: { y } } });
    await act(() => screen.getByTestId("list").props.onScroll(event));
    await wait(16);
  }
  expect(heard).toEqual({ list: [150, 900, 700], screen: offsets });
  await wait(1000);
  expect(heard.list).toEqual([150, 900, 700, 685]);
});
