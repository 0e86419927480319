import type { ServerResponse } from 'node:http';

/** Holds a snapshot page. */
export const RESPONSE_BUFFER_BYTES = 256 * 1024;
const MAX_FREE_BUFFERS = 16;

/** Allocating a buffer for each response makes V8 run a full garbage collection every few megabytes. */
export class ResponseBufferPool {
  private readonly freeBuffers: Buffer[] = [];

  /** Returns `parts` as UTF-8. The bytes are valid until `response` closes. */
  encodeBody(parts: string[], response: ServerResponse): Buffer {
    const byteLength = parts.reduce((total, part) => total + Buffer.byteLength(part), 0);
    const buffer = byteLength > RESPONSE_BUFFER_BYTES ? Buffer.alloc(byteLength) : this.acquireBuffer(response);
    let offset = 0;
    for (const part of parts) offset += buffer.write(part, offset);
    return buffer.subarray(0, offset);
  }

  private acquireBuffer(response: ServerResponse): Buffer {
    const buffer = this.freeBuffers.pop() ?? Buffer.alloc(RESPONSE_BUFFER_BYTES);
    response.once('close', () => {
      // A response that was aborted may not have passed through the onSend hooks yet.
      if (response.writableFinished && this.freeBuffers.length < MAX_FREE_BUFFERS) this.freeBuffers.push(buffer);
    });
    return buffer;
  }
}
