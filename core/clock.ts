/** Time, handed in so that tests can pin the date and run timers without waiting. */
export interface Clock {
  now(): Date;
  /** Runs the task once after the delay, and returns the function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}
