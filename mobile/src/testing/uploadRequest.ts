/** An XMLHttpRequest that goes through `fetch`, and so to the stand-in. With `hold` it stops half way until `finish` is called. */
export class HeldUpload {
  static latest: HeldUpload | undefined;
  static hold = false;

  upload: { onprogress?: (event: { loaded: number; total: number }) => void } = {};
  onloadend?: () => void;
  status = 0;
  responseText = '';
  form?: FormData;
  private url = '';
  private readonly headers: Record<string, string> = {};

  open(_method: string, url: string) {
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(form: FormData) {
    HeldUpload.latest = this;
    this.form = form;
    this.upload.onprogress?.({ loaded: 1, total: 2 });
    if (!HeldUpload.hold) void this.finish();
  }

  async finish() {
    const reply = await fetch(this.url, { method: 'POST', headers: this.headers }).catch(() => undefined);
    this.status = reply?.status ?? 0;
    this.responseText = (await reply?.text()) ?? '';
    this.onloadend?.();
  }

  abort() {
    this.onloadend?.();
  }
}

export function connectUploads() {
  Object.assign(HeldUpload, { latest: undefined, hold: false });
  globalThis.XMLHttpRequest = HeldUpload as unknown as typeof XMLHttpRequest;
  // React Native's own, which takes a file by its address.
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
}
