import type { OnProgress, Work } from "@/types/work";

const SLICE_MS = 5;

/** Runs long work a few milliseconds at a time. The first slice runs before this returns. */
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
