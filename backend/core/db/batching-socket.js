import { Socket } from 'node:net';

/**
 * A socket that sends all statements of one event-loop turn in one system call. pg corks its stream around each
 * statement, so delaying `uncork` merges a pipeline into a single write.
 */
export class BatchingSocket extends Socket {
  uncork() {
    setImmediate(() => super.uncork());
  }
}
