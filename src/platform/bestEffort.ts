/** Waits for work whose failure is of no concern to the seller. Never rejects. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await Promise.allSettled([work]);
}
