export class FakeSocket {
  readonly sentFrames: string[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {}

  send(frame: string) {
    this.sentFrames.push(frame);
  }

  close() {
    this.onclose?.({ code: 1000 });
  }
}
