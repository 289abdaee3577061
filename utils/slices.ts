import type { OnProgress, Work } from "@/journal/work";

/** On a phone each pause lasts until the next frame, so a slice takes most of a frame's 16.7 ms. */
const SLICE_MS = 12;

/** Runs long work a slice at a time. The first slice runs before this returns. */
export async function runInSlices<Result>(work: Work<Result>, onProgress?: OnProgress): Promise<Result> {
  let deadline = performance.now() + SLICE_MS;
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (performance.now() < deadline) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = performance.now() + SLICE_MS;
  }
}
