import { runInSlices } from "@/utils/slices";

test("sliced work runs 12 ms of each frame", async () => {
  let clock = 0;
  const now = jest.spyOn(performance, "now").mockImplementation(() => clock);
  function* oneMillisecondSteps() {
    while (++clock < 40) yield clock;
  }
  const pauses = [];
  await runInSlices(oneMillisecondSteps(), (at) => pauses.push(at));
  now.mockRestore();
  expect(pauses).toEqual([12, 24, 36]);
});
