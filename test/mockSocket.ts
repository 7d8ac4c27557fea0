/** A WebSocket whose server side the test controls. */
export class MockSocket {
  sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    this.onopen?.();
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
